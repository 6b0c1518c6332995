import { Button, Group, Progress, Stack, Text } from '@mantine/core'
import { IconCircleCheckFilled, IconCircleDashed } from '@tabler/icons-react'
import { Link } from 'react-router'
import { colors } from '#rules/theme.js'
import SectionCard from '../../components/SectionCard.jsx'
import { t } from '../../services/words.js'

const byFileOrHand = (kind, byHand = `/${kind}?add`) => ({
  import: `/imports?kind=${kind}`,
  byHand,
})

// In the order in which they depend on each other, each with its ways to do it.
const steps = {
  users: byFileOrHand('users'),
  presses: byFileOrHand('presses'),
  bladders: byFileOrHand('bladders'),
  products: byFileOrHand('products'),
  locations: byFileOrHand('locations'),
  stock: byFileOrHand('stock', '/products'),
  phones: { connect: '/phones' },
  cures: { key: '/keys?add', shifts: '/plant' },
}

function Step({ name, isDone, isNext }) {
  const Icon = isDone ? IconCircleCheckFilled : IconCircleDashed
  return (
    <Group component="li" wrap="nowrap" gap="sm">
      <Icon
        role="img"
        aria-label={t(isDone ? 'home.done' : 'home.toDo')}
        size={26}
        color={isDone ? colors.good : colors.muted}
      />
      <Stack gap={0} flex={1}>
        <Text fw={600} size="sm">
          {t(`home.steps.${name}.title`)}
        </Text>
        <Text c="dimmed" size="sm">
          {t(`home.steps.${name}.help`)}
        </Text>
      </Stack>
      {!isDone &&
        Object.entries(steps[name]).map(([way, to], index) => (
          <Button
            key={way}
            component={Link}
            to={to}
            miw={140}
            variant={isNext && index === 0 ? 'filled' : 'default'}>
            {t(`home.ways.${way}`)}
          </Button>
        ))}
    </Group>
  )
}

export default function SetUpSteps({ done, onlyLeft }) {
  const names = Object.keys(steps)
  const left = names.filter((name) => !done[name])
  if (left.length === 0) return null
  const progress = { done: names.length - left.length, total: names.length }
  return (
    <SectionCard
      title={t('home.setUp')}
      aside={
        <Text size="sm" c="dimmed">
          {t('home.progress', progress)}
        </Text>
      }>
      <Progress aria-hidden value={(100 * progress.done) / progress.total} />
      <Stack component="ol" m={0} p={0} gap="sm">
        {(onlyLeft ? left : names).map((name) => (
          <Step
            key={name}
            name={name}
            isDone={done[name]}
            isNext={name === left[0]}
          />
        ))}
      </Stack>
    </SectionCard>
  )
}
