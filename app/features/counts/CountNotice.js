import Notice from '../../components/Notice'
import { t } from '../../contexts/language'
import { stageOf } from './looks'

// Explains where the count stands, if that is one of `stages`.
export default function CountNotice({ count: { session, sheet }, stages }) {
  const isLate = session.status === 'closed' && sheet.lateEntries.length > 0
  const stage = isLate ? 'late' : stageOf(session)
  if (!stages.includes(stage)) return null
  return (
    <Notice
      kind={isLate ? 'warning' : 'info'}
      title={t(`counts.notices.${stage}`, session)}
      message={t(`counts.notices.${stage}Help`)}
    />
  )
}
