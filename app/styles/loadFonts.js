import { FaunaOne_400Regular } from '@expo-google-fonts/fauna-one'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { loadAsync } from 'expo-font'
import { fonts } from './theme'

const files = {
  ...Ionicons.font,
  [fonts.title]: FaunaOne_400Regular,
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
}

export default function loadFonts() {
  return loadAsync(files)
}
