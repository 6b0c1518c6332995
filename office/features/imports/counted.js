import { formatNumber } from '../../services/format.js'
import { t } from '../../services/words.js'

export const counted = (key, count) =>
  t(key, { count, number: formatNumber(count) })
