import { Text as NativeText, StyleSheet } from 'react-native'
import { markMatches } from '#rules/productSearch.js'
import Text from '../../components/Text'
import { colors, fonts } from '../../styles/theme'

// `text`, with what `search` found in it picked out.
export default function MarkedText({ text, search, ...props }) {
  return (
    <Text {...props}>
      {markMatches(text, search).map((part, index) =>
        part.marked ? (
          <NativeText key={index} style={styles.mark}>
            {part.text}
          </NativeText>
        ) : (
          part.text
        )
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  mark: { color: colors.actionText, fontFamily: fonts.bold },
})
