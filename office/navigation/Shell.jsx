import { AppShell } from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { Navigate, Route, Routes } from 'react-router'
import PageLoader from '../components/PageLoader.jsx'
import { menu } from '../features/index.js'
import SideMenu from './SideMenu.jsx'
import TopBar from './TopBar.jsx'

const pages = Object.values(menu).flat()

export default function Shell({ user }) {
  const [isMenuOpen, { toggle, close }] = useDisclosure()
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{
        width: 208,
        breakpoint: 'sm',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding={{ base: 'lg', lg: 'xl' }}>
      <TopBar user={user} isMenuOpen={isMenuOpen} onToggleMenu={toggle} />
      <SideMenu onChoose={close} />
      <AppShell.Main>
        <PageLoader>
          <Routes>
            {pages.map(({ path, Component }) => (
              <Route key={path} path={path} element={<Component />} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </PageLoader>
      </AppShell.Main>
    </AppShell>
  )
}
