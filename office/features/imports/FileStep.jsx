import { Code, Grid, Group, Stack, Text } from '@mantine/core'
import { fileFormats, importColumns } from '#rules/imports.js'
import { colors } from '#rules/theme.js'
import Heading from '../../components/Heading.jsx'
import { t } from '../../services/words.js'
import DownloadButton from './DownloadButton.jsx'
import FileDrop from './FileDrop.jsx'
import KindPicker from './KindPicker.jsx'

export default function FileStep({ job }) {
  const { kind } = job
  return (
    <Grid gap="xl">
      <Grid.Col span={{ base: 12, md: 5, lg: 4 }}>
        <KindPicker
          value={kind}
          onChange={job.setKind}
          disabled={job.reading.isPending}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 7, lg: 8 }}>
        <Stack gap="sm">
          <Heading>{t('imports.file.choose')}</Heading>
          <FileDrop job={job} />
          <Heading mt="sm">{t('imports.file.columns')}</Heading>
          <Group gap={8}>
            {Object.entries(importColumns[kind]).map(
              ([field, { presence }]) => (
                <Code
                  key={field}
                  bg={colors.raised}
                  ff="text"
                  fz="sm"
                  px={10}
                  py={4}>
                  {field}
                  {presence === 'optional' && (
                    <Text span size="xs" c="dimmed" ml={6}>
                      {t('imports.optional')}
                    </Text>
                  )}
                </Code>
              )
            )}
          </Group>
          <Text size="sm" c="dimmed">
            {t(`imports.matching.${kind}`)} {t('imports.file.otherNames')}
          </Text>
          <Group gap="sm">
            {fileFormats.map((format) => (
              <DownloadButton
                key={format}
                path={`/imports/${kind}/template`}
                params={{ format }}
                name={`${kind}-template.${format}`}>
                {t('imports.file.template', {
                  format: t(`imports.formats.${format}`),
                })}
              </DownloadButton>
            ))}
          </Group>
        </Stack>
      </Grid.Col>
    </Grid>
  )
}
