import { t } from '../../../contexts/language'
import { dateLabel, shiftLabel } from '../filters/labels'
import { plantTime } from './cells'

const fullDate = (date) => dateLabel(date, 'dayAndYear')

// A shared file outlives the screen, so it says in full what it covers and when it was taken.
export default function headingLines({ scope, subtitle, takenAt }) {
  const { plantName, timeZone } = scope
  const [from, to] = [scope.from, scope.to].map(fullDate)
  const dates = from === to ? to : t('dashboard.filters.range', { from, to })
  const { date, clock } = plantTime(takenAt, scope)
  return [
    [plantName, dates, shiftLabel(scope.shift), subtitle]
      .filter(Boolean)
      .join(' · '),
    t('reports.takenAt', { time: `${fullDate(date)} ${clock}`, timeZone }),
  ]
}
