import { useWindowDimensions } from 'react-native'
import { sizes } from '../styles/theme'

export default function useIsTablet() {
  return useWindowDimensions().width >= sizes.tablet
}
