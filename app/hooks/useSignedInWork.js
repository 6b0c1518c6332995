import { useEffect } from 'react'
import { useSession } from '../contexts/session'
import { signedInWork } from '../features'
import { shareLanguage } from '../services/language'
import { stopAll } from '../utils/stopAll'

// Runs the features' background work for as long as one token is in use.
export default function useSignedInWork() {
  const workingToken = useSession(({ token, user }) =>
    user?.mustChangePassword ? null : token
  )
  useEffect(() => {
    const { user } = useSession.getState()
    if (!workingToken || !user) return
    return stopAll([shareLanguage, ...signedInWork].map((start) => start(user)))
  }, [workingToken])
}
