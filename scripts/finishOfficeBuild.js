import { join } from 'node:path'
import { precompress } from './precompress.js'
import { root } from './steps.js'

await precompress(join(root, 'office/dist'), 11)
