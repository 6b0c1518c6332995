import { useCallback, useRef, useState } from 'react'
import { readTypedQuantity, typedQuantityOf } from '#rules/typedQuantity.js'
import { ERASE } from '../../../components/Keypad'
import { currentLanguage } from '../../../contexts/language'
import { errorText } from '../../../utils/errorText'

const MAX_LENGTH = 14

// The keypad's text. As on a calculator, the first key replaces a `given` quantity.
export default function useTypedQuantity(given, onSave) {
  const [typed, setTyped] = useState(() => ({
    text: given === undefined ? '' : typedQuantityOf(given, currentLanguage()),
    isGiven: true,
  }))
  const isBusy = useRef(false)

  const pressKey = useCallback(
    (key) =>
      setTyped(({ text, isGiven }) => ({
        text:
          key === ERASE
            ? text.slice(0, -1)
            : ((isGiven ? '' : text) + key).slice(0, MAX_LENGTH),
      })),
    []
  )

  const mark = (error) =>
    setTyped((before) => ({ ...before, error: errorText(error) }))

  async function attempt(work) {
    if (isBusy.current) return
    isBusy.current = true
    await work().catch(mark)
    isBusy.current = false
  }

  function submit(text) {
    const { qty, problem } = readTypedQuantity(text, currentLanguage())
    return problem ? mark({ code: problem }) : attempt(() => onSave(qty))
  }

  const setText = (text) => setTyped({ text })
  return { ...typed, setText, pressKey, attempt, submit }
}
