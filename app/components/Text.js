import { memo } from 'react'
import { Text as NativeText } from 'react-native'
import { currentLanguage } from '../contexts/language'
import { fonts, type } from '../styles/theme'

// Fauna One has no Vietnamese letters. The product's name needs none.
const vietnameseTitle = { fontFamily: fonts.regular }

function Text({ variant = 'body', color, style, ...props }) {
  const lacksLetters =
    currentLanguage() === 'vi' &&
    variant !== 'brand' &&
    type[variant].fontFamily === fonts.title
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        type[variant],
        lacksLetters && vietnameseTitle,
        color && { color },
        style,
      ]}
      {...props}
    />
  )
}

export default memo(Text)
