import { symptoms } from '#rules/issues.js'
import { excerptOf } from '#rules/text.js'
import { t } from '../../contexts/language'
import { ask } from '../../services/ask'
import { toast } from '../../services/toast'
import { errorText } from '../../utils/errorText'
import { reloadPress, savePressEdit } from '../presses/gridCache'

// Follows a report that is already safe in the outbox.
export default async function markPressDown(
  press,
  { clientId, symptom, description }
) {
  const { code } = press
  const reasonCode = symptoms[symptom]?.downReason
  const edit = {
    clientId,
    updatedAt: press.updatedAt,
    status: 'down',
    reasonCode,
    statusReason: reasonCode ? null : excerptOf(description),
  }
  try {
    await savePressEdit(press.id, edit)
    toast(t('report.markedDown', { code }))
  } catch (error) {
    const { status } =
      error.code === 'press_changed'
        ? await reloadPress(press.id).catch(() => press)
        : press
    if (status === 'down') return
    await ask({
      title: t('report.notMarkedDown', {
        code,
        status: t(`pressEdit.does.status.${status}`),
      }),
      message: t('report.notMarkedDownHelp', {
        cause: errorText(error).replace(/\.$/, ''),
      }),
      answers: [{ label: t('common.ok') }],
    })
  }
}
