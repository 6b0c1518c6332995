import { useEffect } from 'react'
import { t } from '../../contexts/language'
import { toast } from '../../services/toast'
import {
  noteSnapshotFilter,
  returnToSnapshotFilter,
  useFilter,
} from './filters/chosenFilter'

// Offline, a filter that the phone has no figures for gives way to the last one that it has.
export default function useLastSnapshot({ dataUpdatedAt, error, isFetching }) {
  const filter = useFilter()
  const hasSnapshot = dataUpdatedAt > 0
  const isCutOff = !isFetching && error?.code === 'connection_needed'

  useEffect(() => {
    if (hasSnapshot) noteSnapshotFilter(filter)
    else if (isCutOff) {
      returnToSnapshotFilter().then(
        (hasChanged) =>
          hasChanged && toast(t('dashboard.filters.notStored'), 'error')
      )
    }
  }, [filter, hasSnapshot, isCutOff])
}
