import debounce from 'lodash.debounce'
import { may } from '#rules/permissions.js'
import { api } from '../../services/api'
import { onLiveEvent } from '../../services/liveEvents'
import { queryClient, refresh, storeAnswer } from '../../services/queryClient'
import { stopAll } from '../../utils/stopAll'

const queryKey = ['/presses']
const reloadGrid = () =>
  queryClient.invalidateQueries({ queryKey, refetchType: 'all' })

// Replaces these presses alone, so that only their tiles draw again.
function putInGrid(presses) {
  const grid = queryClient.getQueryData(queryKey)
  if (!grid) return
  const changed = new Map(presses.map((press) => [press.id, press]))
  const items = grid.items.map((known) => {
    const press = changed.get(known.id)
    if (!press || press.retired || press.code !== known.code) return known
    changed.delete(known.id)
    return press.updatedAt >= known.updatedAt ? press : known
  })
  queryClient.setQueryData(queryKey, { ...grid, items })
  // What is left is new, renamed or retired.
  if (changed.size > 0) reloadGrid()
}

export async function savePressEdit(id, edit) {
  const press = await api.put(`/presses/${id}`, edit)
  await queryClient.cancelQueries({ queryKey })
  putInGrid([press])
  storeAnswer(queryKey)
  refresh(`/presses/${id}`, '/bladders')
  return press
}

export async function reloadPress(id) {
  const press = await api.get(`/presses/${id}`)
  putInGrid([press])
  return press
}

// Also stores the grid at once, as an offline report needs it to name a press.
export function keepGridCurrent(user) {
  if (!may(user, 'issues.read')) return
  queryClient.prefetchQuery({ queryKey, gcTime: Infinity })

  const arrived = []
  // A read under way may predate these events, so they wait to go on top of it.
  const apply = debounce(
    () =>
      queryClient.isFetching({ queryKey })
        ? apply()
        : putInGrid(arrived.splice(0)),
    30,
    { maxWait: 200 }
  )
  return stopAll([
    apply.cancel,
    onLiveEvent('connected', reloadGrid),
    onLiveEvent('press', (press) => {
      arrived.push(press)
      apply()
    }),
  ])
}
