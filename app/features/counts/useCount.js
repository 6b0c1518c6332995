import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { REFRESH_EVERY } from '../../config/settings'
import { useIsInView } from '../../contexts/inView'
import { useUser } from '../../contexts/session'
import { useOutbox } from '../../services/outbox'
import { linesInView } from './sheet/countSheet'
import { sheetKey, syncSheet } from './sheet/syncSheet'
import useCountEvents from './useCountEvents'

// One count: what the server has, joined with what this phone has not sent yet.
export default function useCount(id) {
  const userName = useUser()?.displayName
  const { items } = useOutbox()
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
    const own = items.filter(({ group }) => group === id)
    const unsent = own.filter(({ kind }) => kind === 'countEntry')
    return {
      sheet,
      session: sheet.session,
      lines: linesInView(sheet, unsent, userName),
      unsent,
      queuedSubmit: own.find(({ kind }) => kind === 'countSubmit'),
    }
  }, [id, sheet, items, userName])

  return { query, count }
}
