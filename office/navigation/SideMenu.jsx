import { AppShell, NavLink, Stack, Text } from '@mantine/core'
import { NavLink as RouterLink } from 'react-router'
import { colors } from '#rules/theme.js'
import { menu } from '../features/index.js'
import { t } from '../services/words.js'

export default function SideMenu({ onChoose }) {
  return (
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
              onClick={onChoose}
            />
          ))}
        </Stack>
      ))}
    </AppShell.Navbar>
  )
}
