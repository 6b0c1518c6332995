import useAnswer from '../../hooks/useAnswer'
import usePresses from './usePresses'

// From the grid, so that any press opens offline. Only a retired one is read by itself.
export default function usePress(id) {
  const grid = usePresses()
  const inGrid = grid.data?.find((press) => press.id === id)
  const isMissing = Boolean(grid.data) && !inGrid
  const single = useAnswer(`/presses/${id}`, null, { enabled: isMissing })
  return isMissing
    ? { press: single.data, query: single }
    : { press: inGrid, query: grid }
}
