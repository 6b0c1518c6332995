import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { excerptOf, identityKey } from '#rules/text.js'
import { ApiError, api } from '../../../services/api'

async function locationIdOf(scan) {
  const q = excerptOf(scan)
  let after
  do {
    const page = await api.get('/locations', { q, after, limit: 500 })
    const match = page.items.find(
      ({ code }) => identityKey(code) === identityKey(scan)
    )
    if (match) return match.id
    after = page.next
  } while (after)
  throw new ApiError({ code: 'unknown_location', params: { locationCode: q } })
}

// Where a count is running already, that one is joined.
async function startCount({ id, code }) {
  const locationId = id ?? (await locationIdOf(code))
  try {
    return (await api.post('/count-sessions', { locationId })).id
  } catch (error) {
    if (error.code === 'count_already_open') return error.sessionId
    throw error
  }
}

// `start` takes a location's `{ id }` or scanned `{ code }`, and opens its count.
export default function useStartCount(onStarted) {
  const navigation = useNavigation()
  const { mutate, isPending, error } = useMutation({ mutationFn: startCount })

  function onSuccess(id) {
    onStarted()
    navigation.navigate('Count', { id })
  }

  const start = (location) => isPending || mutate(location, { onSuccess })
  return { start, isPending, error }
}
