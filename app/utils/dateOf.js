import dayjs from 'dayjs'

// The day of `time` by the phone's own calendar, as YYYY-MM-DD.
export const dateOf = (time) => dayjs(time).format('YYYY-MM-DD')
