import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

export default function useOpenProduct() {
  const navigation = useNavigation()
  return useCallback(
    ({ id }) => navigation.navigate('Product', { id }),
    [navigation]
  )
}
