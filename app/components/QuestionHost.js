import { useQuestion } from '../services/ask'
import Button from './Button'
import Dialog from './Dialog'
import Text from './Text'

export default function QuestionHost() {
  const { question } = useQuestion()
  if (!question) return null
  return (
    <Dialog title={question.title} onClose={() => question.answer()}>
      {question.message && <Text>{question.message}</Text>}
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
