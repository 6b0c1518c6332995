import { useMutation } from '@tanstack/react-query'
import { toast } from '../../../services/toast'
import { errorText } from '../../../utils/errorText'

// Gives the props of a button that runs `share`, and says why if that fails.
export default function useSharing(share) {
  const { mutate, isPending } = useMutation({
    mutationFn: share,
    onError: (error) => toast(errorText(error), 'error'),
  })
  return { busy: isPending, onPress: () => mutate() }
}
