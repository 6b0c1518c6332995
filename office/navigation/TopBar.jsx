import { AppShell, Burger, Button, Group, Text, Title } from '@mantine/core'
import { IconLogout } from '@tabler/icons-react'
import Logo from '../components/Logo.jsx'
import { signOut } from '../services/session.js'
import { t } from '../services/words.js'

export default function TopBar({ user, isMenuOpen, onToggleMenu }) {
  return (
    <AppShell.Header>
      <Group h="100%" px="md" gap="sm" wrap="nowrap">
        <Burger
          opened={isMenuOpen}
          onClick={onToggleMenu}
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
  )
}
