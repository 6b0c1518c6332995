import { useNavigation } from '@react-navigation/native'
import { memo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { may } from '#rules/permissions.js'
import Button from '../../components/Button'
import Chip from '../../components/Chip'
import Dialog from '../../components/Dialog'
import Row from '../../components/Row'
import { t } from '../../contexts/language'
import { useUser } from '../../contexts/session'
import { colors } from '../../styles/theme'

const pages = [
  {
    route: 'BladdersDue',
    icon: 'hourglass-outline',
    permission: 'presses.read',
  },
  { route: 'CureSheet', icon: 'clipboard-outline', permission: 'cures.record' },
  {
    route: 'Handover',
    icon: 'document-text-outline',
    permission: 'handover.read',
  },
]

function ShiftMenu() {
  const navigation = useNavigation()
  const user = useUser()
  const [isOpen, setIsOpen] = useState(false)

  function open(route) {
    setIsOpen(false)
    navigation.navigate(route)
  }

  return (
    <>
      <Chip
        icon="time-outline"
        label={t('presses.shift.button')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog
          title={t('presses.shift.title')}
          onClose={() => setIsOpen(false)}>
          {pages
            .filter(({ permission }) => may(user, permission))
            .map(({ route, icon }) => (
              <Row
                key={route}
                icon={icon}
                iconColor={colors.actionText}
                title={t(`presses.shift.${route}.title`)}
                caption={t(`presses.shift.${route}.caption`)}
                onPress={() => open(route)}
              />
            ))}
          <Button
            kind="outline"
            label={t('common.cancel')}
            onPress={() => setIsOpen(false)}
          />
        </Dialog>
      )}
    </>
  )
}

export default memo(ShiftMenu)

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } })
