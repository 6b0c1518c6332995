import dayjs from 'dayjs'
import { t } from '../services/words.js'

const numbers = new Intl.NumberFormat('en', { maximumFractionDigits: 3 })

export const formatNumber = (value) => numbers.format(value).replace('-', '−')

export const formatTime = (time) => dayjs(time).format('D MMM YYYY, HH:mm')

export const formatFlag = (isSet) => t(isSet ? 'common.yes' : 'common.no')

// The words under `key` for so many, with a thousands mark in their `number`.
export const counted = (key, count) =>
  t(key, { count, number: formatNumber(count) })
