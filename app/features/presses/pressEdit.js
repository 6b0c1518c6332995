import { needsReason } from '#rules/presses.js'
import { isoTime } from '#rules/time.js'
import { t } from '../../contexts/language'
import { capitalised } from '../../utils/capitalised'
import { formatMoment } from '../../utils/format'

export const valuesOf = (press) => ({
  status: press.status,
  reasonCode: press.reasonCode,
  statusReason: press.statusReason ?? '',
  bladderOut: null,
  scrapReasonCode: null,
  scrapReason: '',
  bladderInId: null,
  incoming: null,
  changedAt: null,
})

export function toEdit(press, values) {
  const { status, reasonCode, statusReason, bladderOut: to } = values
  const scrap = to === 'scrapped' && {
    reasonCode: values.scrapReasonCode,
    reason: values.scrapReason,
  }
  return {
    updatedAt: press.updatedAt,
    status,
    ...(needsReason(status) && { reasonCode, statusReason }),
    bladderOut: to && { to, ...scrap },
    bladderInId: values.bladderInId,
    changedAt: isoTime(values.changedAt),
  }
}

// One sentence that says what Save will do.
export function describeEdit(
  press,
  { status, bladderOut, incoming, changedAt }
) {
  const sentence = [
    bladderOut &&
      t(`pressEdit.does.${bladderOut}`, { code: press.bladder.code }),
    incoming && t('pressEdit.does.install', { code: incoming.code }),
    t(status === press.status ? 'pressEdit.does.keep' : 'pressEdit.does.set', {
      code: press.code,
      status: t(`pressEdit.does.status.${status}`),
    }),
    changedAt && t('pressEdit.does.asOf', { time: formatMoment(changedAt) }),
  ]
    .filter(Boolean)
    .join(', ')
  return `${capitalised(sentence)}.`
}
