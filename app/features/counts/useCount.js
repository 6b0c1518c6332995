import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { REFRESH_EVERY } from '../../config/settings'
import { useIsInView } from '../../contexts/inView'
import { useUser } from '../../contexts/session'
import { withOutcome } from '../../utils/withOutcome'
import { linesInView } from './sheet/countSheet'
import { sheetKey, syncSheet } from './sheet/syncSheet'
import useCountEvents from './useCountEvents'
import useQueuedWrites from './useQueuedWrites'

// One count: what the server has, joined with what this phone has not sent yet.
export default function useCount(id) {
  const userName = useUser()?.displayName
  const own = useQueuedWrites(id)
  const query = useQuery({
    queryKey: sheetKey(id),
    queryFn: () => syncSheet(id),
    // The sheet stores itself, a change at a time.
    persister: null,
    structuralSharing: false,
    refetchInterval: REFRESH_EVERY,
    subscribed: useIsInView(),
  })
  useCountEvents(query, id)

  const sheet = query.data
  const count = useMemo(() => {
    if (!sheet) return null
    const unsent = own.filter(({ kind }) => kind === 'countEntry')
    return {
      sheet,
      session: sheet.session,
      lines: linesInView(sheet, unsent, userName),
      unsent,
      queuedSubmit: own.find(({ kind }) => kind === 'countSubmit'),
    }
  }, [sheet, own, userName])

  return { query: withOutcome(query), count }
}
