import { Drawer, Stack } from '@mantine/core'
import { colors } from '#rules/theme.js'
import FormButtons from './FormButtons.jsx'
import StickyFoot from './StickyFoot.jsx'

// A `useApiForm` in a drawer, shown for as long as it is mounted. `after` follows the form.
export default function FormDrawer({
  title,
  form,
  saveLabel,
  onClose,
  after,
  children,
}) {
  // Once something is typed, only a deliberate click closes it.
  const isUntouched = !form.isDirty()
  return (
    <Drawer
      opened
      position="right"
      padding="lg"
      title={title}
      onClose={onClose}
      closeOnClickOutside={isUntouched}
      closeOnEscape={isUntouched}>
      <Stack component="form" noValidate onSubmit={form.submit}>
        {children}
        <StickyFoot bg={colors.bar} mt={-8}>
          <FormButtons form={form} saveLabel={saveLabel} onCancel={onClose} />
        </StickyFoot>
      </Stack>
      {after}
    </Drawer>
  )
}
