import { create } from 'zustand'
import { useSession } from '../contexts/session'

export const useQuestion = create(() => ({ question: null }))

// A question must not outlive the user that it was put to.
useSession.subscribe(({ user }, before) => {
  if (before.user && !user) useQuestion.getState().question?.answer()
})

// Shows a dialog, and gives the `value` of the chosen answer, or undefined if it is dismissed.
// Each answer is `{ label, value, kind? }`, where `kind` is a Button's.
// `message` is one paragraph or several, and `points` are listed above it.
export const ask = ({ title, points = [], message = [], answers }) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.answer()
    function answer(value) {
      useQuestion.setState({ question: null })
      resolve(value)
    }
    const paragraphs = [message].flat()
    useQuestion.setState({
      question: { title, points, paragraphs, answers, answer },
    })
  })

// Asks for one of `options`, with the `current` one ticked.
export const askWhich = ({ title, options, current }) =>
  ask({
    title,
    answers: options.map((option) =>
      option.value === current
        ? { ...option, icon: 'checkmark' }
        : { ...option, kind: 'outline' }
    ),
  })
