import { useQuery } from '@tanstack/react-query'
import { useIsInView } from '../../../contexts/inView'

// The sync strip dates a screen by its queries. This one stands for the catalogue,
// while the screen shows what was synced at `syncedAt`.
export default function useStaleMark(syncedAt) {
  useQuery({
    queryKey: ['catalogue', syncedAt],
    initialData: true,
    initialDataUpdatedAt: syncedAt,
    staleTime: 'static',
    persister: undefined,
    enabled: Boolean(syncedAt),
    subscribed: useIsInView(),
  })
}
