import { useQuery } from '@tanstack/react-query'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'

// Names those who would be left with no supervisor.
export default function ReportsWarning({ supervisor }) {
  const { data } = useQuery({
    queryKey: [
      '/users',
      { supervisorId: supervisor.id, active: true, limit: 500 },
    ],
  })
  const names = data?.items.map(({ displayName }) => displayName) ?? []
  return (
    <Notice kind="warning">
      {names.length > 0 &&
        t('users.leftBehind', { count: names.length, names: names.join(', ') })}
    </Notice>
  )
}
