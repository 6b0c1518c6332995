import { useMutation } from '@tanstack/react-query'
import { toastError } from '../../../services/toast'

// Gives the props of a button that runs `share`, and says why if that fails.
export default function useSharing(share) {
  const { mutate, isPending } = useMutation({
    mutationFn: share,
    onError: toastError,
  })
  return { busy: isPending, onPress: () => mutate() }
}
