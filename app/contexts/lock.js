import { create } from 'zustand'

// `isAway` is true while the app is not in front, when the system may photograph it.
export const useLock = create(() => ({
  isEnabled: false,
  isLocked: false,
  isAway: false,
}))

export const useIsLocked = () => useLock(({ isLocked }) => isLocked)
