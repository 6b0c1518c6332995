import {
  AppShell,
  Burger,
  Button,
  Group,
  NavLink,
  Stack,
  Text,
  Title,
} from '@mantine/core'
import { useDisclosure } from '@mantine/hooks'
import { IconLogout } from '@tabler/icons-react'
import { Navigate, Route, NavLink as RouterLink, Routes } from 'react-router'
import { colors } from '#rules/theme.js'
import { menu } from '../features/index.js'
import { signOut } from '../services/session.js'
import { t } from '../services/words.js'
import Logo from './Logo.jsx'
import PageLoader from './PageLoader.jsx'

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
      <AppShell.Header>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            opened={isMenuOpen}
            onClick={toggle}
            hiddenFrom="sm"
            size="sm"
            aria-label={t('menu.title')}
          />
          <Logo size={32} />
          <Title component="span" size={22}>
            Treadshift
          </Title>
          <Text c="dimmed" size="sm" visibleFrom="sm">
            {t('common.backOffice')}
          </Text>
          <Text flex={1} ta="right" size="sm" truncate>
            {user.displayName}
          </Text>
          <Button
            variant="default"
            flex="none"
            leftSection={<IconLogout aria-hidden size={16} />}
            onClick={signOut}>
            {t('access.signOut')}
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm" style={{ overflowY: 'auto' }}>
        {Object.entries(menu).map(([group, pages]) => (
          <Stack key={group} gap={0} mb="sm">
            <Text ff="heading" c={colors.heading} size="sm" px="sm" py={4}>
              {t(`menu.groups.${group}`)}
            </Text>
            {pages.map(({ path, name, Icon }) => (
              <NavLink
                key={name}
                component={RouterLink}
                to={path}
                label={t(`menu.${name}`)}
                leftSection={<Icon aria-hidden size={18} />}
                variant="filled"
                onClick={close}
              />
            ))}
          </Stack>
        ))}
      </AppShell.Navbar>
      <AppShell.Main>
        <PageLoader>
          <Routes>
            {Object.values(menu)
              .flat()
              .map(({ path, Component }) => (
                <Route key={path} path={path} element={<Component />} />
              ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </PageLoader>
      </AppShell.Main>
    </AppShell>
  )
}
