import Row from '../components/Row'
import SwitchRow from '../components/SwitchRow'
import { t } from '../contexts/language'
import { useLock } from '../contexts/lock'
import { setLockEnabled } from '../services/appLock'
import { ask } from '../services/ask'
import deviceUnlock from '../services/deviceUnlock'

async function change(isEnabled) {
  if (!isEnabled || (await deviceUnlock.isSetUp()))
    return setLockEnabled(isEnabled)
  await ask({
    title: t('lock.title'),
    message: t('lock.needsScreenLock'),
    answers: [{ label: t('common.ok') }],
  })
}

export default function LockSetting() {
  const isEnabled = useLock((lock) => lock.isEnabled)
  const row = { icon: 'finger-print', title: t('lock.title') }
  if (!deviceUnlock.isSupported)
    return <Row {...row} caption={t('lock.installedOnly')} />
  return (
    <SwitchRow
      {...row}
      caption={t('lock.help')}
      value={isEnabled}
      onChange={change}
    />
  )
}
