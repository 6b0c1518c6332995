import '@mantine/core/styles.layer.css'
import { SimpleGrid, TextInput } from '@mantine/core'
import { useLocation, useNavigate } from 'react-router'
import { setupInput } from '#rules/schemas/accounts.js'
import EmailInput from '../components/EmailInput.jsx'
import NewPasswordInput from '../components/NewPasswordInput.jsx'
import TimeZoneSelect from '../components/TimeZoneSelect.jsx'
import useApiForm from '../hooks/useApiForm.js'
import { api } from '../services/api.js'
import { setToken } from '../services/token.js'
import { t } from '../services/words.js'
import AccessCard from './AccessCard.jsx'

export default function SetupScreen() {
  const code = useLocation().hash.slice(1)
  const navigate = useNavigate()
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  const form = useApiForm({
    defaults: {
      plantName: '',
      timeZone,
      displayName: '',
      employeeNo: '',
      email: '',
      password: '',
    },
    schema: setupInput,
    toInput: (values) => ({
      ...values,
      code,
      plantName: values.plantName || undefined,
    }),
    async save(input) {
      setToken((await api.post('/auth/setup', input)).token)
      navigate('/', { replace: true })
    },
  })
  const title = t('access.setup.title')
  if (!code)
    return <AccessCard title={title} intro={t('access.setup.noCode')} />

  return (
    <AccessCard
      title={title}
      intro={t('access.setup.intro')}
      form={form}
      submitLabel={t('access.setup.submit')}>
      <SimpleGrid cols={2}>
        <TextInput
          label={t('access.setup.plantName')}
          autoFocus
          {...form.field('plantName')}
        />
        <TimeZoneSelect {...form.field('timeZone')} />
        <TextInput
          label={t('access.setup.yourName')}
          autoComplete="name"
          {...form.field('displayName')}
        />
        <TextInput
          label={t('fields.employeeNo')}
          {...form.field('employeeNo')}
        />
      </SimpleGrid>
      <EmailInput {...form.field('email')} />
      <NewPasswordInput
        label={t('access.password')}
        {...form.field('password')}
      />
    </AccessCard>
  )
}
