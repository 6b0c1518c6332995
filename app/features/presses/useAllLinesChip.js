import { useWindowDimensions } from 'react-native'
import { t } from '../../contexts/language'
import { space } from '../../styles/theme'

const NARROW = 380
const style = { flexGrow: 1, paddingHorizontal: space.sm }

// It is short on a narrow phone, which leaves room for another line.
export default function useAllLinesChip() {
  const isNarrow = useWindowDimensions().width < NARROW
  return {
    value: null,
    label: t(isNarrow ? 'common.all' : 'presses.allLines'),
    'aria-label': t('presses.allLines'),
    style,
  }
}
