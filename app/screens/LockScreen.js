import { useEffect } from 'react'
import { BackHandler, StyleSheet, View } from 'react-native'
import Button from '../components/Button'
import Logo from '../components/Logo'
import Page from '../components/Page'
import Text from '../components/Text'
import { t } from '../contexts/language'
import { unlock, unlockOnceInFront } from '../services/appLock'
import { signOut } from '../services/session'
import { colors, layout, space } from '../styles/theme'

// Android's Back would otherwise close the screens behind the lock.
function leaveAppOnBack() {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp()
    return true
  })
  return () => listener.remove()
}

export default function LockScreen() {
  useEffect(unlockOnceInFront, [])
  useEffect(leaveAppOnBack, [])
  return (
    <Page
      footer={
        <>
          <Button
            icon="finger-print"
            label={t('lock.unlock')}
            onPress={unlock}
          />
          <Button kind="link" label={t('lock.usePassword')} onPress={signOut} />
        </>
      }>
      <View style={styles.middle}>
        <Logo />
        <Text role="heading" variant="title">
          {t('lock.locked')}
        </Text>
        <Text color={colors.muted} style={layout.centerText}>
          {t('lock.howToUnlock')}
        </Text>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
})
