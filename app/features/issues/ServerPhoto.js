import { useQuery } from '@tanstack/react-query'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import { PHOTO_TIMEOUT } from '../../config/settings'
import { t } from '../../contexts/language'
import { api } from '../../services/api'
import { colors, layout } from '../../styles/theme'

const asDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })

// A photo needs the token, and is held in memory only, so a sign-out leaves none behind.
export default function ServerPhoto({ url, size, label }) {
  const path = url.replace(/^\/api/, '')
  const { data: uri, error } = useQuery({
    queryKey: [path, { size }],
    queryFn: () =>
      api
        .get(path, { size }, { responseType: 'blob', timeout: PHOTO_TIMEOUT })
        .then(asDataUri),
    persister: undefined,
    staleTime: 'static',
    meta: { isBackground: true },
  })
  if (uri) {
    return (
      <Image
        source={{ uri }}
        aria-label={label}
        resizeMode={size === 'picture' ? 'contain' : 'cover'}
        style={layout.fill}
      />
    )
  }
  return (
    <View style={styles.waiting}>
      {error ? (
        <>
          <Icon name="cloud-offline-outline" color={colors.muted} />
          <Text variant="small">{t('photos.notLoaded')}</Text>
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.actionText}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
})
