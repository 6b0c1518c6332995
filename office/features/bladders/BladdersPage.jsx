import { Button, Group, Progress, Text } from '@mantine/core'
import { useState } from 'react'
import { wearPercent } from '#rules/bladders.js'
import { colors, wearColors } from '#rules/theme.js'
import FilterSelect from '../../components/FilterSelect.jsx'
import RecordPage from '../../components/RecordPage.jsx'
import Tag from '../../components/Tag.jsx'
import useOpened from '../../hooks/useOpened.js'
import { t } from '../../services/words.js'
import { formatNumber } from '../../utils/format.js'
import { optionsOf } from '../../utils/optionsOf.js'
import BatchDrawer from './BatchDrawer.jsx'
import BatchNotice from './BatchNotice.jsx'
import BladderDrawer from './BladderDrawer.jsx'
import SpareCards from './SpareCards.jsx'

const stateColors = {
  stock: colors.info,
  installed: colors.good,
  scrapped: colors.muted,
}

const wearCell = (bladder) => (
  <Group gap="sm" wrap="nowrap">
    <Progress
      aria-hidden
      value={Math.min(100, wearPercent(bladder))}
      color={wearColors[bladder.wear]}
      w={90}
    />
    <Text size="sm">{`${formatNumber(bladder.cureCount)} / ${formatNumber(bladder.cureLimit)}`}</Text>
  </Group>
)

const columns = [
  { title: t('fields.code'), sort: 'code', cell: (bladder) => bladder.code },
  { title: t('fields.size'), sort: 'size', cell: (bladder) => bladder.size },
  {
    title: t('fields.state'),
    sort: 'state',
    cell: ({ state }) => (
      <Tag color={stateColors[state]}>{t(`bladderStates.${state}`)}</Tag>
    ),
  },
  { title: t('fields.pressCode'), cell: (bladder) => bladder.pressCode },
  { title: t('fields.cureCount'), sort: 'cureCount', cell: wearCell },
]

export default function BladdersPage() {
  const [state, setState] = useState(null)
  const [batch, openBatch, closeBatch] = useOpened()
  const [registered, setRegistered] = useState(null)
  return (
    <>
      <RecordPage
        name="bladders"
        actions={
          <Button variant="default" onClick={() => openBatch({})}>
            {t('bladders.batch.add')}
          </Button>
        }
        above={
          <>
            {registered && <BatchNotice {...registered} />}
            <SpareCards />
          </>
        }
        filters={{ state }}
        columns={columns}
        Editor={BladderDrawer}>
        <FilterSelect
          label={t('bladders.byState')}
          anyLabel={t('bladders.anyState')}
          options={optionsOf('bladderStates')}
          value={state}
          onChange={setState}
        />
      </RecordPage>
      {batch && (
        <BatchDrawer onRegistered={setRegistered} onClose={closeBatch} />
      )}
    </>
  )
}
