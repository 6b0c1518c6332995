import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import useAnswer from '../../hooks/useAnswer'
import ShiftSheet from './ShiftSheet'

export default function CureSheetScreen({
  navigation,
  route: { params = {} },
}) {
  const query = useAnswer('/plant/shifts', null, {
    refetchInterval: REFRESH_EVERY,
  })
  const title = t('presses.shift.CureSheet.title')
  if (!query.data) {
    return (
      <Screen title={title}>
        <LoadState query={query} />
      </Screen>
    )
  }

  const shifts = query.data.items
  const chosen = shifts.find(
    ({ date, shift }) => date === params.date && shift === Number(params.shift)
  )
  return (
    <ShiftSheet
      title={title}
      shifts={shifts}
      shift={chosen ?? shifts[0]}
      onChoose={({ date, shift }) => navigation.setParams({ date, shift })}
    />
  )
}
