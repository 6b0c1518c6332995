import { useQuery } from '@tanstack/react-query'

export default function useSpares() {
  return useQuery({ queryKey: ['/bladders/spares'] }).data?.items ?? []
}
