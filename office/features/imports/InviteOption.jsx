import { Checkbox } from '@mantine/core'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'
import { counted } from '../../utils/format.js'

export default function InviteOption({
  job: { options, preview, setOptions },
}) {
  if (preview.problems.length > 0) return null
  if (preview.invitations === undefined) {
    return (
      preview.created > 0 && (
        <Notice kind="info">{t('imports.invite.noMail')}</Notice>
      )
    )
  }
  return (
    <Checkbox
      label={t('imports.invite.label')}
      description={counted('imports.invite.some', preview.invitations)}
      checked={options.invite ?? false}
      onChange={(event) => setOptions({ invite: event.target.checked })}
    />
  )
}
