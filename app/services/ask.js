import { create } from 'zustand'

export const useQuestion = create(() => ({ question: null }))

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
