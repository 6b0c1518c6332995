import dayjs from 'dayjs'
import { t } from '../services/words.js'

export const formatNumber = new Intl.NumberFormat('en', {
  maximumFractionDigits: 3,
}).format

export const formatTime = (time) => dayjs(time).format('D MMM YYYY, HH:mm')

export const formatFlag = (isSet) => t(isSet ? 'common.yes' : 'common.no')

// The words under `key` for so many, with a thousands mark in their `number`.
export const counted = (key, count) =>
  t(key, { count, number: formatNumber(count) })
