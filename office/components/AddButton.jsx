import { Button } from '@mantine/core'
import { IconPlus } from '@tabler/icons-react'

export default function AddButton(props) {
  return <Button leftSection={<IconPlus aria-hidden size={18} />} {...props} />
}
