import { t } from '../../contexts/language'
import { api } from '../../services/api'
import { queryClient, refresh } from '../../services/queryClient'
import { toast } from '../../services/toast'

// `action` is "acknowledge", "resolve" or "reject".
export default async function advanceIssue(id, action, note) {
  try {
    const issue = await api.post(`/issues/${id}/${action}`, { note })
    queryClient.setQueryData([`/issues/${id}`], issue)
    toast(t(`issues.done.${action}`))
  } finally {
    // A refusal means that a colleague was faster, which the screens should show too.
    refresh('/issues', '/alerts')
  }
}
