import Button from '../../../components/Button'
import Notice from '../../../components/Notice'
import { t } from '../../../contexts/language'
import { useMay } from '../../../contexts/session'

const linesIn = (items) => new Set(items.map(({ body }) => body.productId)).size

function waitingText(unsent) {
  const refused = linesIn(unsent.filter((item) => item.problem))
  if (refused > 0) return t('counts.waits.refused', { count: refused })
  return unsent.length > 0
    ? t('counts.waits.unsent', { count: linesIn(unsent) })
    : t('counts.waits.connection')
}

export default function SummaryActions({ count, steps, onCount }) {
  const { session, lines, unsent, queuedSubmit } = count
  const mayManage = useMay('counts.manage')
  const button = (step) => ({
    label: t(`counts.${step}.action`),
    busy: steps.busy === step,
    onPress: steps[step],
  })
  const keepCounting = { label: t('counts.keepCounting'), onPress: onCount }

  function choose() {
    if (queuedSubmit) {
      return {
        notice: {
          title: t('counts.waits.submit'),
          message: waitingText(unsent),
        },
        other: {
          ...keepCounting,
          onPress: () => steps.withdraw().then(onCount),
        },
      }
    }
    if (session.status === 'open') {
      return {
        other: keepCounting,
        main: { ...button('submit'), icon: 'send', disabled: !lines.length },
      }
    }
    if (!mayManage) {
      return {
        notice: { kind: 'success', title: t('counts.waits.supervisor') },
        other: keepCounting,
      }
    }
    const waits = unsent.length > 0
    return {
      notice: waits && { title: waitingText(unsent) },
      other: button('recount'),
      main: { ...button('close'), icon: 'checkmark-done', disabled: waits },
    }
  }

  const { notice, other, main } = choose()
  return (
    <>
      {steps.failure && <Notice title={steps.failure} />}
      {notice && <Notice kind="warning" {...notice} />}
      <Button compact kind="outline" {...other} />
      {main && <Button {...main} />}
    </>
  )
}
