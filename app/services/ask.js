import { create } from 'zustand'
import { useSession } from '../contexts/session'

export const useQuestion = create(() => ({ question: null }))

// A question must not outlive the user that it was put to.
useSession.subscribe(({ user }, before) => {
  if (before.user && !user) useQuestion.getState().question?.answer()
})

// Shows a dialog, and gives the `value` of the chosen answer, or undefined if it is dismissed.
// Each answer is `{ label, value, kind? }`, where `kind` is a Button's.
export const ask = ({ title, message, answers }) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.answer()
    function answer(value) {
      useQuestion.setState({ question: null })
      resolve(value)
    }
    useQuestion.setState({ question: { title, message, answers, answer } })
  })
