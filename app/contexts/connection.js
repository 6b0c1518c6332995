import { create } from 'zustand'

// "Online" means that our server answers. "Live" means that its event stream is open.
export const useConnection = create(() => ({ isOnline: true, isLive: false }))

export const useIsOnline = () => useConnection(({ isOnline }) => isOnline)

// Hears each time that the server answers again. Gives a function that stops.
export const onReconnect = (listener) =>
  useConnection.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline) listener()
  })
