import { Button, Center, Group, Stack, Text, Title } from '@mantine/core'
import { IconCircleCheck } from '@tabler/icons-react'
import { Link } from 'react-router'
import { colors } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'
import { counted } from '../../utils/format.js'
import Counters from './Counters.jsx'
import ProgressBar from './ProgressBar.jsx'
import { kinds } from './kinds.js'

function Failure({ job }) {
  const { code, message } = job.saving.error
  function previewAgain() {
    job.setOptions({})
    job.setStep('preview')
  }
  return (
    <Stack align="center" p={48}>
      <Notice>
        {code === 'connection_needed' ? t('imports.done.unsure') : message}
      </Notice>
      <Button onClick={previewAgain}>{t('imports.back')}</Button>
    </Stack>
  )
}

export default function SaveStep({ job }) {
  const { kind, file, options, preview, saving } = job
  if (saving.error) return <Failure job={job} />
  if (!saving.data) {
    return (
      <Center h={260}>
        <ProgressBar
          progress={job.progress}
          lastPhase={kind === 'products' ? 'indexing' : 'saving'}
        />
      </Center>
    )
  }
  const { page } = kinds[kind]
  const leftOut = options.skipOverlaps !== false && saving.data.overlapping
  const needPasswords =
    kind === 'users' &&
    saving.data.created > 0 &&
    preview.invitations === undefined
  return (
    <Stack align="center" gap="lg" w="100%" maw={520} mx="auto" py="lg">
      <IconCircleCheck aria-hidden size={56} stroke={1.5} color={colors.good} />
      <div role="status">
        <Title
          order={2}
          size={22}
          ta="center"
          style={{ overflowWrap: 'anywhere' }}>
          {t('imports.done.title', { file: file.name })}
        </Title>
      </div>
      <Counters counts={saving.data} titles="fields" />
      <Notice kind="info">
        {leftOut && counted('imports.overlaps.skipped', leftOut)}
      </Notice>
      <Notice kind="info">{needPasswords && t('imports.invite.noMail')}</Notice>
      {options.invite && preview.invitations > 0 && (
        <Text c="dimmed">
          {counted('imports.done.invited', preview.invitations)}
        </Text>
      )}
      <Group gap="sm" justify="center">
        <Button variant="default" component={Link} to={`/${page}`}>
          {t('imports.done.open', { page: t(`menu.${page}`) })}
        </Button>
        <Button onClick={job.startAgain}>{t('imports.done.again')}</Button>
      </Group>
    </Stack>
  )
}
