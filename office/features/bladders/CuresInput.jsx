import { NumberInput } from '@mantine/core'

export default function CuresInput(props) {
  return (
    <NumberInput
      hideControls
      allowDecimal={false}
      allowNegative={false}
      {...props}
    />
  )
}
