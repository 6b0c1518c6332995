import { demoCommand, startDemo } from './startDemo.js'

await startDemo(demoCommand.name('npm run demo --').parse().opts())
