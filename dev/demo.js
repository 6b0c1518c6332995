import { parseArgs } from 'node:util'
import { DEMO_PASSWORD } from './accounts.js'
import { emailOf, logins } from './plant/people.js'
import { buildStandIn } from './standIn.js'

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8080' } },
})
const { app } = await buildStandIn()
console.log(await app.listen({ host: '127.0.0.1', port: Number(values.port) }))
for (const login of logins) console.log(emailOf(login), DEMO_PASSWORD)
