import { MINUTE } from '#rules/time.js'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import { draftKey, useDrafts } from './drafts'
import { shiftName } from './looks'

// So soon after a change of shift, the totals in hand are likely the last shift's.
const JUST_BEGUN = 45 * MINUTE

export default function SheetNotices({ shifts, shift, draft, onChoose }) {
  const drafts = useDrafts()
  const hasJustBegun = useNow() - Date.parse(shift.from) < JUST_BEGUN
  const unsaved = shifts.find(
    (other) => other !== shift && drafts[draftKey(other)]
  )
  const outdated = draft.filter(({ isOutdated }) => isOutdated).length

  const pointTo = (other, kind, title) =>
    other && (
      <Notice kind={kind} title={title}>
        <Button
          compact
          kind="outline"
          label={t('cureSheet.open', { shift: shiftName(other) })}
          onPress={() => onChoose(other)}
        />
      </Notice>
    )

  if (outdated > 0) {
    return (
      <Notice
        kind="warning"
        title={t('cureSheet.outdated', { count: outdated })}
        message={t('cureSheet.outdatedHelp')}
      />
    )
  }
  if (unsaved)
    return pointTo(unsaved, 'warning', t('cureSheet.unsavedElsewhere'))
  const previous = shifts[shifts.indexOf(shift) + 1]
  return hasJustBegun && pointTo(previous, 'info', t('cureSheet.justBegun'))
}
