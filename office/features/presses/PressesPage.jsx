import { Text } from '@mantine/core'
import { useState } from 'react'
import { colors, pressStatusColors } from '#rules/theme.js'
import RecordPage from '../../components/RecordPage.jsx'
import Tag from '../../components/Tag.jsx'
import Time from '../../components/Time.jsx'
import ViewSwitch from '../../components/ViewSwitch.jsx'
import { t } from '../../services/words.js'
import PressDrawer from './PressDrawer.jsx'

const statusTag = ({ retired, status }) =>
  retired ? (
    <Tag color={colors.muted}>{t('fields.retired')}</Tag>
  ) : (
    <Tag color={pressStatusColors[status]}>{t(`pressStatuses.${status}`)}</Tag>
  )

const bladderCell = ({ bladder }) =>
  bladder ? (
    `${bladder.code} · ${bladder.size}`
  ) : (
    <Text span inherit c="dimmed">
      {t('common.none')}
    </Text>
  )

const columns = [
  { title: t('fields.code'), sort: 'code', cell: (press) => press.code },
  { title: t('fields.line'), sort: 'line', cell: (press) => press.line },
  { title: t('presses.status'), sort: 'status', cell: statusTag },
  {
    title: t('presses.since'),
    cell: (press) => <Time at={press.statusSince} />,
  },
  {
    title: t('presses.bladder'),
    cell: bladderCell,
  },
]

export default function PressesPage() {
  const [filters, setFilters] = useState({})
  return (
    <RecordPage
      name="presses"
      path="/presses/register"
      filters={{ retired: false, ...filters }}
      columns={columns}
      Editor={PressDrawer}>
      <ViewSwitch flags={['retired']} filters={filters} onChange={setFilters} />
    </RecordPage>
  )
}
