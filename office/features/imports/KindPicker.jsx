import { Radio, Stack } from '@mantine/core'
import { importKinds } from '#rules/imports.js'
import { colors } from '#rules/theme.js'
import Heading from '../../components/Heading.jsx'
import { t } from '../../services/words.js'
import KindLabel from './KindLabel.jsx'

export default function KindPicker({ value, onChange, disabled }) {
  return (
    <Radio.Group
      value={value}
      onChange={onChange}
      labelProps={{ display: 'block', mb: 'sm' }}
      label={<Heading>{t('imports.file.kind')}</Heading>}>
      <Stack gap={8}>
        {importKinds.map((kind) => (
          <Radio.Card
            key={kind}
            value={kind}
            aria-label={t(`imports.kinds.${kind}`)}
            disabled={disabled}
            withBorder={false}
            bg={kind === value ? colors.action : colors.raised}
            px="md"
            py={9}>
            <KindLabel kind={kind} isChosen={kind === value} />
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  )
}
