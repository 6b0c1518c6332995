import { t } from '../contexts/language'
import { ask } from '../services/ask'
import { useOutbox } from '../services/outbox'
import { signOut } from '../services/session'

export default async function signOutAfterWarning() {
  const count = useOutbox.getState().items.length
  const isSure =
    count === 0 ||
    (await ask({
      title: t('me.unsentTitle', { count }),
      message: t('me.unsentMessage'),
      answers: [
        { label: t('me.staySignedIn'), value: false },
        { label: t('me.signOutAnyway'), value: true, kind: 'outline' },
      ],
    }))
  if (isSure) signOut()
}
