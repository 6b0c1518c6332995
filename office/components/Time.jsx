import { formatTime } from '../utils/format.js'

export default function Time({ at }) {
  return (
    <time dateTime={at} style={{ whiteSpace: 'nowrap' }}>
      {formatTime(at)}
    </time>
  )
}
