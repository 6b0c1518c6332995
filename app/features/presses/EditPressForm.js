import { downReasons, needsReason, pressStatuses } from '#rules/presses.js'
import Choices from '../../components/Choices'
import Screen from '../../components/Screen'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import ChangeTime from './ChangeTime'
import EditPressFooter from './EditPressFooter'
import IncomingBladder from './IncomingBladder'
import OutgoingBladder from './OutgoingBladder'
import ReasonFields from './ReasonFields'
import { pressStatusLook } from './looks'
import useEditPress from './useEditPress'

export default function EditPressForm({ opened }) {
  const editing = useEditPress(opened)
  const { press, form } = editing
  const { status, bladderOut } = form.values
  const statusOptions = pressStatuses.map((value) => ({
    value,
    ...pressStatusLook(value),
  }))

  function chooseStatus(next) {
    form.set({ status: next })
    form.clearErrors()
  }

  return (
    <Screen
      scroll
      title={t('pressEdit.title', { code: press.code })}
      footer={<EditPressFooter {...editing} />}>
      <Section title={t('pressEdit.status')}>
        <Choices
          columns={3}
          label={t('pressEdit.status')}
          options={statusOptions}
          {...form.field('status')}
          onChange={chooseStatus}
        />
      </Section>
      {needsReason(status) && (
        <Section title={t('pressEdit.reason')}>
          <ReasonFields
            label={t('pressEdit.reason')}
            codes={downReasons}
            columns={2}
            code={form.field('reasonCode')}
            text={form.field('statusReason')}
          />
        </Section>
      )}
      <OutgoingBladder bladder={press.bladder} form={form} />
      {(!press.bladder || bladderOut) && (
        <IncomingBladder press={press} form={form} />
      )}
      <ChangeTime earliest={editing.earliest} {...form.field('changedAt')} />
    </Screen>
  )
}
