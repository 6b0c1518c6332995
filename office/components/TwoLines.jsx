import { Text } from '@mantine/core'

export default function TwoLines({ first, second, ...firstStyle }) {
  return (
    <>
      <Text size="sm" {...firstStyle}>
        {first}
      </Text>
      <Text size="xs" c="dimmed">
        {second}
      </Text>
    </>
  )
}
