import { Select } from '@mantine/core'
import { useState } from 'react'
import { colors } from '#rules/theme.js'
import AddButton from '../../components/AddButton.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import UserDrawer from './UserDrawer.jsx'
import { roleOptions } from './roleOptions.js'

function accessTag({ active, hasPassword, mustChangePassword }) {
  const tag = (state, color) => (
    <Tag color={color}>{t(`users.states.${state}`)}</Tag>
  )
  if (!active) return tag('inactive', colors.muted)
  if (!hasPassword) return tag('noPassword', colors.amber)
  return mustChangePassword
    ? tag('starting', colors.info)
    : tag('active', colors.good)
}

const columns = [
  {
    title: t('users.name'),
    sort: 'displayName',
    cell: (user) => user.displayName,
  },
  {
    title: t('users.number'),
    sort: 'employeeNo',
    cell: (user) => user.employeeNo,
  },
  { title: t('access.email'), sort: 'email', cell: (user) => user.email },
  {
    title: t('users.role'),
    sort: 'role',
    cell: (user) => t(`roles.${user.role}`),
  },
  { title: t('users.supervisor'), cell: (user) => user.supervisorName },
  { title: t('users.access'), sort: 'active', cell: accessTag },
]

export default function UsersPage() {
  const [role, setRole] = useState(null)
  const [opened, setOpened] = useState(null)
  return (
    <Page
      title={t('menu.users')}
      intro={t('users.intro')}
      actions={
        <AddButton onClick={() => setOpened({})}>{t('users.add')}</AddButton>
      }>
      <RecordTable
        path="/users"
        filters={{ role }}
        columns={columns}
        searchLabel={t('users.search')}
        onOpen={setOpened}>
        <Select
          aria-label={t('users.byRole')}
          placeholder={t('users.anyRole')}
          data={roleOptions}
          value={role}
          onChange={setRole}
          clearable
        />
      </RecordTable>
      {opened && <UserDrawer user={opened} onClose={() => setOpened(null)} />}
    </Page>
  )
}
