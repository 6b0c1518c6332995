import { MAX_LEAVE_TEXT, leaveDays } from '#rules/leave.js'
import Card from '../../components/Card'
import DateField from '../../components/DateField'
import Field from '../../components/Field'
import Notice from '../../components/Notice'
import Row from '../../components/Row'
import SaveButton from '../../components/SaveButton'
import Screen from '../../components/Screen'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { daysText } from './looks'
import useNewLeaveMessage from './useNewLeaveMessage'

export default function NewLeaveMessageScreen({ route }) {
  const { form, supervisorName, setFirstDay } = useNewLeaveMessage(
    route.params?.outboxId
  )
  const { values } = form
  const sendLabel = t(useIsOnline() ? 'leave.send' : 'report.sendLater')
  return (
    <Screen
      scroll
      title={t('leave.title')}
      footer={
        <SaveButton
          form={form}
          icon="send"
          label={sendLabel}
          disabled={!supervisorName}
        />
      }>
      {supervisorName ? (
        <Card>
          <Row
            icon="person-circle-outline"
            title={t('leave.to', { name: supervisorName })}
            caption={
              leaveDays(values) > 0 &&
              t('leave.away', { days: daysText(values) })
            }
          />
        </Card>
      ) : (
        <Notice
          kind="warning"
          title={t('errors.no_supervisor')}
          message={t('leave.noSupervisorHelp')}
        />
      )}
      <DateField
        label={t('leave.firstDay')}
        {...form.field('fromDate')}
        onChange={setFirstDay}
      />
      <DateField
        label={t('leave.lastDay')}
        min={values.fromDate}
        {...form.field('toDate')}
      />
      <Field
        multiline
        label={t('leave.message')}
        placeholder={t('leave.placeholder')}
        hint={`${values.text.length} / ${MAX_LEAVE_TEXT}`}
        {...form.field('text')}
      />
    </Screen>
  )
}
