import { buildStandIn } from '../../dev/standIn.js'

const { app, faults } = await buildStandIn({ days: 1 })
process.on('disconnect', () => process.exit())
process.on('message', (switches) =>
  process.send(Object.assign(faults, switches))
)
process.send(await app.listen({ host: '127.0.0.1', port: 0 }))
