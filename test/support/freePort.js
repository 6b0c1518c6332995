import { randomInt } from 'node:crypto'
import getPort, { portNumbers } from 'get-port'

// Below the range that the system hands out, so that no outgoing connection
// takes the port while its server restarts.
export const freePort = () =>
  getPort({
    host: '127.0.0.1',
    port: portNumbers(randomInt(11_000, 32_000), 32_767),
  })
