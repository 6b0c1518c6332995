import { REFRESH_EVERY } from '../../config/settings'
import { useConnection } from '../../contexts/connection'
import useAnswer from '../../hooks/useAnswer'

const itemsOf = (grid) => grid.items

// Every press in use. While the event stream is open it needs no polling.
export default function usePresses() {
  const isLive = useConnection((connection) => connection.isLive)
  return useAnswer('/presses', null, {
    select: itemsOf,
    staleTime: isLive ? REFRESH_EVERY : 0,
    refetchInterval: isLive ? 10 * REFRESH_EVERY : REFRESH_EVERY,
  })
}
