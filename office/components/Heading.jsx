import { Title } from '@mantine/core'
import { colors } from '#rules/theme.js'

export default function Heading(props) {
  return <Title order={2} size={17} c={colors.heading} {...props} />
}
