import { useNavigation } from '@react-navigation/native'
import { ScrollView } from 'react-native'
import Button from '../components/Button'
import Card from '../components/Card'
import Row from '../components/Row'
import { t } from '../contexts/language'
import { useUser } from '../contexts/session'
import { ask } from '../services/ask'
import { useOutbox } from '../services/outbox'
import { signOut } from '../services/session'
import { layout } from '../styles/theme'

async function signOutAfterWarning(unsent) {
  const isSure =
    unsent === 0 ||
    (await ask({
      title: t('me.unsentTitle', { count: unsent }),
      message: t('me.unsentMessage'),
      answers: [
        { label: t('me.staySignedIn'), value: false },
        { label: t('me.signOutAnyway'), value: true, kind: 'outline' },
      ],
    }))
  if (isSure) signOut()
}

export default function MePane() {
  const navigation = useNavigation()
  const user = useUser()
  const unsent = useOutbox(({ items }) => items.length)
  return (
    <ScrollView contentContainerStyle={layout.page}>
      <Card>
        <Row
          icon="person-circle-outline"
          title={user.displayName}
          caption={`${t(`roles.${user.role}`)} · ${user.email}`}
        />
      </Card>
      <Card>
        <Row
          icon="cloud-upload-outline"
          title={t('outbox.title')}
          onPress={() => navigation.navigate('Outbox')}
        />
        <Row
          icon="key-outline"
          title={t('password.later.title')}
          onPress={() => navigation.navigate('Password')}
        />
      </Card>
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('me.signOut')}
        onPress={() => signOutAfterWarning(unsent)}
      />
    </ScrollView>
  )
}
