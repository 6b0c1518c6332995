import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { t } from '../contexts/language'
import { ask } from '../services/ask'

// Asks before a screen is left with an unsaved `form`. Saving may leave freely.
export default function useLeaveGuard(form) {
  const navigation = useNavigation()
  usePreventRemove(form.isDirty, async ({ data }) => {
    const mayLeave =
      form.isBusy.current ||
      (await ask({
        title: t('common.leaveTitle'),
        message: t('common.leaveMessage'),
        answers: [
          { label: t('common.keepEditing'), value: false },
          { label: t('common.discard'), value: true, kind: 'outline' },
        ],
      }))
    if (mayLeave) navigation.dispatch(data.action)
  })
}
