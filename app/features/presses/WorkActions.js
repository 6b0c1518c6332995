import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import HeaderButton from '../../components/HeaderButton'
import Text from '../../components/Text'
import { useConnection } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import TagScanner from './TagScanner'

export default function WorkActions() {
  const navigation = useNavigation()
  const isLive = useConnection(
    (connection) => connection.isLive && connection.isOnline
  )
  const [isScanning, setIsScanning] = useState(false)

  function open({ pressId, bladderId }) {
    navigation.navigate(pressId ? 'Press' : 'Bladder', {
      id: pressId ?? bladderId,
    })
  }

  return (
    <>
      {isLive && (
        <View style={layout.row}>
          <View style={styles.dot} />
          <Text variant="caption">{t('presses.live')}</Text>
        </View>
      )}
      <HeaderButton
        icon="scan"
        label={t('tags.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <TagScanner
          title={t('tags.scan')}
          help={t('tags.scanHelp')}
          onFound={open}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.good },
})
