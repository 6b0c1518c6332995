import { Select } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { leadRoles } from '#rules/permissions.js'
import { t } from '../../services/words.js'

export default function SupervisorSelect({ userId, ...props }) {
  const { data } = useQuery({
    queryKey: ['/users', { role: leadRoles.join(), active: true, limit: 500 }],
  })
  const options = (data?.items ?? [])
    .filter(({ id }) => id !== userId)
    .map((lead) => ({
      value: lead.id,
      label: `${lead.displayName} (${lead.employeeNo})`,
    }))
  return (
    <Select
      label={t('fields.supervisorName')}
      description={t('users.supervisorHelp')}
      placeholder={t('users.noSupervisor')}
      nothingFoundMessage={t('users.noLeads')}
      data={options}
      searchable
      clearable
      clearButtonProps={{
        'aria-label': t('users.clearSupervisor'),
        'aria-hidden': false,
        tabIndex: 0,
      }}
      {...props}
    />
  )
}
