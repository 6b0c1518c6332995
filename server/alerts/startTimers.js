import { alertTypes, followUpSteps } from '#rules/alerts.js'
import { SECOND } from '#rules/time.js'
import { preparedInsert } from '../db/prepared.js'
import { readPlant } from '../plant/plant.js'

const insertTimer = preparedInsert('alertTimers', ['dueAt', 'task'])

// `cause` is `{ type, refId, params, actorId, at, alertIds }`. A timer keeps the delay that it started with.
export async function startTimers(trx, cause) {
  const steps = alertTypes[cause.type].followUps?.(cause.params) ?? []
  if (steps.length === 0) return
  const plant = await readPlant(trx)
  for (const step of steps) {
    await insertTimer(trx, {
      dueAt: cause.at + followUpSteps[step].afterSeconds(plant) * SECOND,
      task: JSON.stringify({ step, cause }),
    })
  }
}
