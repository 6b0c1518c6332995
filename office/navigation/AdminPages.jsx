import './frameStyles.css'
import { Notifications } from '@mantine/notifications'
import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { lazy } from 'react'
import LoadState from '../components/LoadState.jsx'
import adminWords from '../locales/en/index.js'
import { queryClient } from '../services/queryClient.js'
import { addWords } from '../services/words.js'
import Shell from './Shell.jsx'

const FirstPasswordScreen = lazy(
  () => import('../screens/FirstPasswordScreen.jsx')
)

addWords(adminWords)

// All that follows sign-in, with the styles, words and providers that only it needs.
export default function AdminPages() {
  const me = useQuery({ queryKey: ['/me'] }, queryClient)
  if (!me.data) return <LoadState query={me} />
  if (me.data.mustChangePassword) return <FirstPasswordScreen user={me.data} />
  return (
    <QueryClientProvider client={queryClient}>
      {/* Under the menu, where a toast covers no button and no drawer. */}
      <Notifications position="bottom-left" containerWidth={180} />
      <Shell user={me.data} />
    </QueryClientProvider>
  )
}
