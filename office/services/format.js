import dayjs from 'dayjs'

export const formatNumber = new Intl.NumberFormat('en', {
  maximumFractionDigits: 3,
}).format

export const formatTime = (time) => dayjs(time).format('D MMM YYYY, HH:mm')
