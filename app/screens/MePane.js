import { useNavigation } from '@react-navigation/native'
import { ScrollView } from 'react-native'
import { languageNames } from '#rules/translator.js'
import Button from '../components/Button'
import Card from '../components/Card'
import Row from '../components/Row'
import Section from '../components/Section'
import Text from '../components/Text'
import { appVersion } from '../config/settings'
import { currentLanguage, t } from '../contexts/language'
import { useMay, useSession } from '../contexts/session'
import AlertSettings from '../features/alerts/AlertSettings'
import { askForLanguage } from '../services/language'
import { useOutbox } from '../services/outbox'
import { layout } from '../styles/theme'
import LockSetting from './LockSetting'
import ProfileCard from './ProfileCard'
import signOutAfterWarning from './signOutAfterWarning'

export default function MePane() {
  const navigation = useNavigation()
  const { user, serverUrl } = useSession()
  const unsent = useOutbox(({ items }) => items.length)
  // Even those who only read queue their alerts' read marks.
  const hasOutbox = useMay('alerts.read')
  return (
    <ScrollView contentContainerStyle={layout.page}>
      <ProfileCard user={user} />
      <AlertSettings />
      <Section title={t('me.settings')}>
        <Card>
          <Row
            icon="language"
            title={t('me.language')}
            caption={languageNames[currentLanguage()]}
            onPress={askForLanguage}
          />
          <LockSetting />
          <Row
            icon="key-outline"
            title={t('password.later.title')}
            onPress={() => navigation.navigate('Password')}
          />
          {hasOutbox && (
            <Row
              icon="cloud-upload-outline"
              title={t('outbox.title')}
              caption={
                unsent > 0
                  ? t('me.unsentTitle', { count: unsent })
                  : t('outbox.emptyTitle')
              }
              onPress={() => navigation.navigate('Outbox')}
            />
          )}
        </Card>
      </Section>
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('me.signOut')}
        onPress={signOutAfterWarning}
      />
      <Text
        variant="caption"
        style={
          layout.centerText
        }>{`Treadshift ${appVersion}\n${serverUrl}`}</Text>
    </ScrollView>
  )
}
