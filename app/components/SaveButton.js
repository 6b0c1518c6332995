import { use, useEffect } from 'react'
import { t } from '../contexts/language'
import Button from './Button'
import FieldError from './FieldError'
import Notice from './Notice'
import { MarkedFields } from './markedFields'

// Submits a `useForm`, and says above itself why the last try did not go through.
export default function SaveButton({
  form,
  label = t('common.save'),
  ...button
}) {
  const { showFirst } = use(MarkedFields)
  const { hasErrors, tries } = form
  useEffect(() => {
    if (hasErrors) showFirst?.()
  }, [hasErrors, tries, showFirst])

  return (
    <>
      {form.failure && <Notice title={form.failure.text} />}
      {hasErrors && <FieldError message={t('common.checkFields')} />}
      <Button
        label={label}
        busy={form.isSaving}
        onPress={form.submit}
        {...button}
      />
    </>
  )
}
