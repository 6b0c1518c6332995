import { useRef, useState } from 'react'

// What a page has open in a drawer or dialog, as `[opened, open, close]`.
// Closing gives the keyboard back to the control that opened it.
export default function useOpened(atFirst = null) {
  const [opened, setOpened] = useState(atFirst)
  const opener = useRef(null)

  function open(subject) {
    opener.current = document.activeElement
    setOpened(subject)
  }

  function close() {
    setOpened(null)
    opener.current?.focus({ preventScroll: true })
  }

  return [opened, open, close]
}
