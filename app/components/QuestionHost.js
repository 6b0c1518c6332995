import { StyleSheet, View } from 'react-native'
import { useQuestion } from '../services/ask'
import { colors, layout, space } from '../styles/theme'
import Button from './Button'
import Dialog from './Dialog'
import Text from './Text'

export default function QuestionHost() {
  const { question } = useQuestion()
  if (!question) return null
  return (
    <Dialog title={question.title} onClose={() => question.answer()}>
      {question.paragraphs.length > 0 && (
        <View style={styles.words}>
          {question.points.map((point) => (
            <View key={point} style={styles.point}>
              <Text aria-hidden color={colors.heading}>
                •
              </Text>
              <Text style={layout.fill}>{point}</Text>
            </View>
          ))}
          {question.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      )}
      {question.answers.map(({ value, ...button }) => (
        <Button
          key={button.label}
          onPress={() => question.answer(value)}
          {...button}
        />
      ))}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  words: { gap: space.sm, marginBottom: space.sm },
  point: { flexDirection: 'row', gap: space.sm },
})
