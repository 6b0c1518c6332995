import { create } from 'zustand'
import { may } from '#rules/permissions.js'
import { defaultServerUrl } from '../config/settings'

// `endedBy` is the error code that signed the last user out, if one did.
// `startingPassword` is held, in memory only, until its user has replaced it.
export const useSession = create(() => ({
  serverUrl: defaultServerUrl,
  token: null,
  user: null,
  endedBy: null,
  startingPassword: null,
}))

export const useUser = () => useSession((session) => session.user)

export const useMay = (permission) =>
  useSession(({ user }) => Boolean(user) && may(user, permission))

export const endSession = (endedBy = null) =>
  useSession.setState({
    token: null,
    user: null,
    startingPassword: null,
    endedBy,
  })
