import { useDeferredValue } from 'react'

// Lets the frame around it answer a tap first. Its content follows at once.
export default function Deferred({ children }) {
  return useDeferredValue(true, false) && children
}
