import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

const TYPING_PAUSE = 200

// Follows `value`, once it has stopped changing.
export default function useSettled(value, pause = TYPING_PAUSE) {
  const [settled, setSettled] = useState(value)
  const settle = useMemo(() => debounce(setSettled, pause), [pause])
  useEffect(() => {
    settle(value)
    return settle.cancel
  }, [settle, value])
  return settled
}
