import { useNavigation, useRoute } from '@react-navigation/native'
import { useSession } from '../contexts/session'
import Deferred from './Deferred'
import Header from './Header'
import Page from './Page'
import SyncStrip from './SyncStrip'

// The frame of every screen: header, sync strip, content and footer. See Page for the rest.
export default function Screen({
  title,
  actions,
  underHeader,
  children,
  ...page
}) {
  const navigation = useNavigation()
  const { key, name } = useRoute()
  const isWorking = useSession(
    ({ user }) => Boolean(user) && !user.mustChangePassword
  )
  const isFirst = navigation.getState().routes[0].key === key
  return (
    <Page
      overTabBar={name === 'Home'}
      top={
        <>
          <Header
            title={title}
            actions={actions}
            onBack={isFirst ? null : () => navigation.goBack()}
          />
          {underHeader}
          {isWorking && <SyncStrip />}
        </>
      }
      {...page}>
      <Deferred>{children}</Deferred>
    </Page>
  )
}
