import { Group, Select, Switch, TextInput } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'
import { canSupervise } from '#rules/permissions.js'
import { newUserInput, userChangeInput } from '#rules/schemas/accounts.js'
import { languageNames } from '#rules/translator.js'
import EmailInput from '../../components/EmailInput.jsx'
import FormDrawer from '../../components/FormDrawer.jsx'
import NewPasswordInput from '../../components/NewPasswordInput.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'
import InviteButton from './InviteButton.jsx'
import ReportsWarning from './ReportsWarning.jsx'
import SupervisorSelect from './SupervisorSelect.jsx'

const languageOptions = Object.entries(languageNames).map(([value, label]) => ({
  value,
  label,
}))

const blank = {
  displayName: '',
  employeeNo: '',
  email: '',
  role: null,
  supervisorId: null,
  language: 'en',
  password: '',
  active: true,
}

export default function UserDrawer({ record: user, onClose }) {
  const sendsMail = useQuery({ queryKey: ['/health'] }).data?.sendsMail
  const form = useRecordForm({
    path: '/users',
    id: user.id,
    defaults: { ...blank, ...user },
    schema: user.id ? userChangeInput : newUserInput,
    toInput: (values) => ({
      ...values,
      password: values.password || undefined,
    }),
    shared: ['role', 'supervisorId', 'language'],
    onDone: onClose,
  })
  const firstPasswordHelp = sendsMail ? 'invite' : 'noMail'

  return (
    <FormDrawer
      title={user.displayName ?? t('users.add')}
      form={form}
      onClose={onClose}>
      <Group align="flex-start">
        <TextInput
          label={t('fields.displayName')}
          data-autofocus
          flex={1}
          {...form.field('displayName')}
        />
        <TextInput
          label={t('fields.employeeNo')}
          w={140}
          {...form.field('employeeNo')}
        />
      </Group>
      <EmailInput autoComplete="off" {...form.field('email')} />
      <Select
        label={t('fields.role')}
        description={t(`users.roleHelp.${form.values.role ?? 'none'}`)}
        data={optionsOf('roles')}
        {...form.field('role')}
      />
      <Group align="flex-start">
        <SupervisorSelect
          flex={1}
          userId={user.id}
          {...form.field('supervisorId')}
        />
        <Select
          label={t('fields.language')}
          description={t('users.languageHelp')}
          w={140}
          data={languageOptions}
          {...form.field('language')}
        />
      </Group>
      <NewPasswordInput
        label={t('access.startingPassword')}
        description={t(
          `users.passwordHelp.${user.hasPassword ? 'replace' : firstPasswordHelp}`
        )}
        {...form.field('password')}
      />
      {user.active && sendsMail && <InviteButton user={user} />}
      {user.id && (
        <Switch
          label={t('fields.active')}
          description={t('users.activeHelp')}
          {...form.field('active', { type: 'checkbox' })}
        />
      )}
      {canSupervise(user) && !canSupervise(form.values) && (
        <ReportsWarning supervisor={user} />
      )}
    </FormDrawer>
  )
}
