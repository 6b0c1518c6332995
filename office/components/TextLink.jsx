import { Anchor } from '@mantine/core'
import { Link } from 'react-router'

export default function TextLink(props) {
  return <Anchor component={Link} size="sm" {...props} />
}
