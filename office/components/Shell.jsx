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
import { Suspense } from 'react'
import { NavLink as RouterLink } from 'react-router'
import { colors } from '#rules/theme.js'
import { menu } from '../features/index.js'
import { signOut } from '../services/session.js'
import { t } from '../services/words.js'
import LoadState from './LoadState.jsx'
import Logo from './Logo.jsx'

export default function Shell({ user, children }) {
  const [isMenuOpen, { toggle, close }] = useDisclosure()
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{
        width: 224,
        breakpoint: 'sm',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding="xl">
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
          <Text ml="auto" size="sm" truncate>
            {user.displayName}
          </Text>
          <Button
            variant="default"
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
        <Suspense fallback={<LoadState query={{}} />}>{children}</Suspense>
      </AppShell.Main>
    </AppShell>
  )
}
