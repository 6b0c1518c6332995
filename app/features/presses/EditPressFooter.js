import Button from '../../components/Button'
import Notice from '../../components/Notice'
import SaveButton from '../../components/SaveButton'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { bladderLine } from './looks'

export default function EditPressFooter({
  press,
  form,
  summary,
  reportInstead,
}) {
  const { failure } = form
  const { status, bladderOut, incoming } = form.values
  const awaitsBladder = status === 'running' && bladderOut && !incoming
  const isOffline = failure?.code === 'connection_needed'
  const help = {
    connection_needed: t('pressEdit.offlineHelp'),
    press_changed: t('pressEdit.nowIs', {
      status: t(`pressStatuses.${press.status}`),
      bladder: bladderLine(press.bladder),
    }),
  }
  return (
    <>
      {failure && (
        <Notice
          kind="warning"
          title={failure.text}
          message={help[failure.code]}>
          {isOffline && (
            <Button
              compact
              kind="outline"
              label={t('pressEdit.reportInstead')}
              onPress={reportInstead}
            />
          )}
        </Notice>
      )}
      <Text variant="caption" aria-live="polite">
        {awaitsBladder ? t('pressEdit.chooseNext') : summary}
      </Text>
      <SaveButton form={{ ...form, failure: null }} />
    </>
  )
}
