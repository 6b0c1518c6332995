import { Card, Group, Text } from '@mantine/core'

// A row of cards. Each is `{ title, figure, color, note?, mark? }`, with `mark` in its corner.
export default function FigureCards({ label, cards, ...cardStyle }) {
  return (
    <div role="list" aria-label={label} className="figure-cards">
      {cards.map(({ title, figure, color, note, mark }) => (
        <Card
          key={title}
          role="listitem"
          padding="sm"
          style={{ borderLeft: `6px solid ${color}` }}
          {...cardStyle}>
          <Group justify="space-between" gap={4}>
            <Text size="sm">{title}</Text>
            {mark}
          </Group>
          <Text fz={20} fw={600}>
            {figure}
          </Text>
          <Text size="xs" c="dimmed">
            {note}
          </Text>
        </Card>
      ))}
    </div>
  )
}
