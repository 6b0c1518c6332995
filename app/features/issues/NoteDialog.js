import { issueSteps, lacksNote } from '#rules/issues.js'
import { issueStepInput } from '#rules/schemas/issues.js'
import Button from '../../components/Button'
import Dialog from '../../components/Dialog'
import Field from '../../components/Field'
import Notice from '../../components/Notice'
import { t } from '../../contexts/language'
import useForm from '../../hooks/useForm'
import advanceIssue from './advanceIssue'

export default function NoteDialog({ issueId, action, onClose }) {
  const form = useForm({
    defaults: { note: '' },
    schema: issueStepInput,
    check: ({ note }) =>
      lacksNote(issueSteps[action], note) && {
        code: 'note_required',
        field: 'note',
      },
    save: ({ note }) => advanceIssue(issueId, action, note).then(onClose),
  })
  const label = t(`issues.confirm.${action}`)
  return (
    // A stray tap outside must not throw a typed note away.
    <Dialog high title={label} onClose={() => !form.isDirty && onClose()}>
      <Field
        multiline
        autoFocus
        label={t('issues.note')}
        placeholder={t(`issues.noteHint.${action}`)}
        {...form.field('note')}
      />
      {form.failure && <Notice title={form.failure.text} />}
      <Button
        kind={action === 'reject' ? 'danger' : 'main'}
        label={label}
        busy={form.isSaving}
        onPress={form.submit}
      />
      <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
