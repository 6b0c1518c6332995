import { Paper, Stack, Text } from '@mantine/core'
import { colors } from '#rules/theme.js'
import Barcode from '../../components/Barcode.jsx'
import { t } from '../../services/words.js'

export default function LinkCode({ link }) {
  return (
    <Stack gap="xs" align="center">
      <Paper
        role="img"
        aria-label={t('phones.codeOf', { link })}
        bg={colors.paper}
        p={24}
        lh={0}>
        <Barcode text={link} width={190} height={190} />
      </Paper>
      <Text size="sm" fw={600} ta="center" style={{ overflowWrap: 'anywhere' }}>
        {link}
      </Text>
    </Stack>
  )
}
