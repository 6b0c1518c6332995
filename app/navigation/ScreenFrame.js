import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue } from 'react'
import { Platform } from 'react-native'
import { InView, Shown } from '../contexts/inView'
import { useLanguage } from '../contexts/language'
import { ScreenLayer } from './layers'

export const screenOptions = {
  // Screen draws the header, as the sync strip and the segments hang from it.
  headerShown: false,
  // Otherwise a browser gives the covered screen no size, and its list draws every row to fill it.
  presentation: Platform.select({ web: 'transparentModal', default: 'card' }),
}

export default function ScreenFrame({ children }) {
  const { language } = useLanguage()
  const isFocused = useIsFocused()
  // The screen that opens is drawn before the one that it covers hears of it.
  const isInView = useDeferredValue(isFocused)
  return (
    <ScreenLayer key={language} isHidden={!isFocused}>
      <Shown value={isFocused}>
        <InView value={isInView}>{children}</InView>
      </Shown>
    </ScreenLayer>
  )
}
