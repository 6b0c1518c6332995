import { useState } from 'react'
import { colors, pressStatusColors } from '#rules/theme.js'
import AddButton from '../../components/AddButton.jsx'
import Page from '../../components/Page.jsx'
import RecordTable from '../../components/RecordTable.jsx'
import Tag from '../../components/Tag.jsx'
import { formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'
import PressDrawer from './PressDrawer.jsx'

const statusTag = ({ retired, status }) =>
  retired ? (
    <Tag color={colors.muted}>{t('common.retired')}</Tag>
  ) : (
    <Tag color={pressStatusColors[status]}>{t(`pressStatuses.${status}`)}</Tag>
  )

const columns = [
  { title: t('common.code'), sort: 'code', cell: (press) => press.code },
  { title: t('presses.line'), sort: 'line', cell: (press) => press.line },
  { title: t('presses.status'), sort: 'status', cell: statusTag },
  { title: t('presses.since'), cell: (press) => formatTime(press.statusSince) },
  {
    title: t('presses.bladder'),
    cell: ({ bladder }) => bladder && `${bladder.code} · ${bladder.size}`,
  },
]

export default function PressesPage() {
  const [opened, setOpened] = useState(null)
  return (
    <Page
      title={t('menu.presses')}
      intro={t('presses.intro')}
      actions={
        <AddButton onClick={() => setOpened({})}>{t('presses.add')}</AddButton>
      }>
      <RecordTable
        path="/presses/register"
        columns={columns}
        searchLabel={t('presses.search')}
        emptyText={t('presses.empty')}
        onOpen={setOpened}
      />
      {opened && <PressDrawer press={opened} onClose={() => setOpened(null)} />}
    </Page>
  )
}
