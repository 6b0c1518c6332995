import { Group, Select, TextInput } from '@mantine/core'
import SectionCard from '../../components/SectionCard.jsx'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'
import { labelKinds } from './labelKinds.js'

export default function WhichLabels({ choice }) {
  const { kind, setKind, rangeFields, range, setRange, table } = choice
  return (
    <SectionCard title={t('labels.which')}>
      <Select
        label={t('labels.kind')}
        data={optionsOf('menu', Object.keys(labelKinds))}
        value={kind}
        onChange={setKind}
      />
      <TextInput
        type="search"
        label={t('labels.search')}
        placeholder={t('labels.all')}
        maxLength={200}
        value={table.search}
        onChange={(event) => table.setSearch(event.target.value)}
      />
      {rangeFields.length > 0 && (
        <Group grow gap="sm">
          {rangeFields.map((field) => (
            <TextInput
              key={field}
              label={t(`labels.${field}`)}
              maxLength={40}
              value={range[field] ?? ''}
              onChange={(event) =>
                setRange({ ...range, [field]: event.target.value })
              }
            />
          ))}
        </Group>
      )}
    </SectionCard>
  )
}
