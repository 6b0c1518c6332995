import { alertsSince, toAlert } from '../alerts/records.js'
import { alertFrame, readyFrame } from './frames.js'

const CATCH_UP_BATCH = 100
export const MAX_UNSENT_BYTES = 256 * 1024

// One open stream. Alerts that it cannot take yet wait in the database, not in memory.
export class Listener {
  #db
  #response
  #lastSeq
  #isBehind = true
  #wasOffered = false

  constructor(db, user, response) {
    this.#db = db
    this.#response = response
    this.user = user
  }

  // A listener that has stopped reading is cut off, and resumes when it connects again.
  send(frames) {
    if (this.#response.writableLength > MAX_UNSENT_BYTES) this.end()
    else if (this.#isOpen) this.#response.write(frames)
  }

  end() {
    if (this.#response.writableLength > 0) this.#response.destroy()
    else this.#response.end()
  }

  startAfter(seq) {
    this.#lastSeq = seq
    this.send(readyFrame(seq))
    this.#catchUpWhenDrained()
  }

  // Takes a row that has just been committed for its user.
  offer(row) {
    if (this.#isBehind) this.#wasOffered = true
    else if (this.#response.writableNeedDrain) this.#catchUpWhenDrained()
    else if (row.seq > this.#lastSeq)
      this.#sendAlerts([toAlert(row, this.user.language)])
  }

  get #isOpen() {
    return !this.#response.writableEnded && !this.#response.destroyed
  }

  #sendAlerts(alerts) {
    this.#lastSeq = alerts.at(-1).seq
    this.send(alerts.map(alertFrame).join(''))
  }

  #catchUpWhenDrained() {
    this.#isBehind = true
    const catchUp = () => this.#catchUp().catch(() => this.end())
    if (this.#response.writableNeedDrain) this.#response.once('drain', catchUp)
    else setImmediate(catchUp)
  }

  async #catchUp() {
    if (!this.#isOpen) return
    this.#wasOffered = false
    const alerts = await alertsSince(
      this.#db,
      this.user,
      this.#lastSeq,
      CATCH_UP_BATCH
    )
    if (alerts.length > 0) this.#sendAlerts(alerts)
    if (alerts.length === CATCH_UP_BATCH || this.#wasOffered)
      this.#catchUpWhenDrained()
    else this.#isBehind = false
  }
}
