import { createContext, useContext } from 'react'

// False in a screen that another covers, and in a pane whose tab is not chosen.
export const InView = createContext(true)

// The same, but it changes at once, where InView follows after the tap is answered.
export const Shown = createContext(true)

export const useIsInView = () => useContext(InView)
