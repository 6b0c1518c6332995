import { launchImageLibraryAsync } from 'expo-image-picker'
import { useState } from 'react'
import {
  ActivityIndicator,
  Image,
  Platform,
  StyleSheet,
  View,
} from 'react-native'
import { MAX_PHOTOS } from '#rules/issues.js'
import FieldError from '../../components/FieldError'
import Icon from '../../components/Icon'
import Section from '../../components/Section'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { t } from '../../contexts/language'
import { colors, layout, radii, sizes } from '../../styles/theme'
import PhotoCamera from './PhotoCamera'
import PhotoSlots from './PhotoSlots'
import resizePhoto from './resizePhoto'

async function pickFromLibrary(selectionLimit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit,
  })
  return (assets ?? []).map(({ uri }) => uri)
}

export default function PhotoField({ value: uris, onChange, isBusy, onBusy }) {
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const [problem, setProblem] = useState(null)
  const room = MAX_PHOTOS - uris.length
  const showFailure = () => setProblem(t('photos.unreadable'))

  async function add(originals) {
    setProblem(
      originals.length > room &&
        t('errors.too_many_photos', { limit: MAX_PHOTOS })
    )
    onBusy(true)
    const added = []
    for (const uri of originals.slice(0, room)) {
      await resizePhoto(uri).then((resized) => added.push(resized), showFailure)
    }
    onChange([...uris, ...added])
    onBusy(false)
  }

  async function addFromLibrary() {
    // A phone goes on copying after its picker has closed. A browser may never say that it has.
    onBusy(Platform.OS !== 'web')
    await pickFromLibrary(room).then(add, showFailure)
    onBusy(false)
  }

  const drawPhoto = (uri, index) => (
    <>
      <Image
        source={{ uri }}
        aria-label={t('photos.numbered', { number: index + 1 })}
        style={layout.fill}
      />
      <Touchable
        aria-label={t('photos.remove', { number: index + 1 })}
        disabled={isBusy}
        onPress={() => onChange(uris.filter((_uri, place) => place !== index))}
        style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} color={colors.ink} />
        </View>
      </Touchable>
    </>
  )

  const drawSource = (icon, label, onPress) => (
    <Touchable
      key={icon}
      aria-label={label}
      disabled={isBusy}
      onPress={onPress}
      style={styles.source}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.actionText} />
      ) : (
        <Icon name={icon} size={24} color={colors.actionText} />
      )}
      <Text variant="badge" color={colors.actionText} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  )

  const sources = [
    drawSource('camera', t('photos.camera'), () => setIsCameraOpen(true)),
    drawSource('images', t('photos.library'), addFromLibrary),
  ]

  return (
    <Section
      title={t('photos.title')}
      aside={t('photos.count', { count: uris.length, limit: MAX_PHOTOS })}>
      {uris.length === 0 ? (
        <View style={layout.row}>{sources}</View>
      ) : (
        <PhotoSlots
          slots={[...uris.map(drawPhoto), ...(room > 0 ? sources : [])]}
        />
      )}
      <FieldError message={problem} />
      {isCameraOpen && (
        <PhotoCamera
          onTaken={(uri) => add([uri])}
          onLibrary={addFromLibrary}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    minHeight: sizes.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: 5,
  },
  cross: { padding: 3, borderRadius: 11, backgroundColor: colors.text },
})
