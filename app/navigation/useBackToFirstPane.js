import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

// Android's back button leaves the app only from the pane that it opens on.
export default function useBackToFirstPane(first, current) {
  const navigation = useNavigation()
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || current === first) return
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.setParams({ pane: first.name })
        return true
      })
      return () => listener.remove()
    }, [navigation, first, current])
  )
}
