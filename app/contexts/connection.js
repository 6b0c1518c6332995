import { create } from 'zustand'

// "Online" means that our server answers. "Live" means that its event stream is open.
export const useConnection = create(() => ({ isOnline: true, isLive: false }))

export const useIsOnline = () => useConnection(({ isOnline }) => isOnline)
