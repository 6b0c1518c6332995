import { keepPreviousData } from '@tanstack/react-query'
import { REFRESH_EVERY } from '../../config/settings'
import useAnswer from '../../hooks/useAnswer'
import { useFilter } from './filters/chosenFilter'

export default function useDashboard() {
  return useAnswer('/dashboard', useFilter(), {
    refetchInterval: REFRESH_EVERY,
    placeholderData: keepPreviousData,
  })
}
