import { useState } from 'react'
import { colors } from '#rules/theme.js'
import FilterSelect from '../../components/FilterSelect.jsx'
import RecordPage from '../../components/RecordPage.jsx'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'
import UserDrawer from './UserDrawer.jsx'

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
    title: t('fields.displayName'),
    sort: 'displayName',
    cell: (user) => user.displayName,
  },
  {
    title: t('users.number'),
    sort: 'employeeNo',
    cell: (user) => user.employeeNo,
  },
  { title: t('fields.email'), sort: 'email', cell: (user) => user.email },
  {
    title: t('fields.role'),
    sort: 'role',
    cell: (user) => t(`roles.${user.role}`),
  },
  { title: t('fields.supervisorName'), cell: (user) => user.supervisorName },
  { title: t('users.access'), sort: 'active', cell: accessTag },
]

export default function UsersPage() {
  const [role, setRole] = useState(null)
  return (
    <RecordPage
      name="users"
      filters={{ role }}
      columns={columns}
      Editor={UserDrawer}>
      <FilterSelect
        label={t('users.byRole')}
        anyLabel={t('users.anyRole')}
        options={optionsOf('roles')}
        value={role}
        onChange={setRole}
      />
    </RecordPage>
  )
}
