import { Button, Select, Switch, TextInput } from '@mantine/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { canSupervise } from '#rules/permissions.js'
import { newUserInput, userChangeInput } from '#rules/schemas/accounts.js'
import { languageNames } from '#rules/translator.js'
import EmailInput from '../../components/EmailInput.jsx'
import FormDrawer from '../../components/FormDrawer.jsx'
import NewPasswordInput from '../../components/NewPasswordInput.jsx'
import Notice from '../../components/Notice.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { announceChange } from '../../services/announceChange.js'
import { api } from '../../services/api.js'
import { optionsOf } from '../../services/optionsOf.js'
import { t } from '../../services/words.js'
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
    onSaved: onClose,
  })
  const invitation = useMutation({
    mutationFn: () => api.post(`/users/${user.id}/invitation`),
    onSuccess: () => announceChange(t('users.invited', user)),
  })
  const newUserHelp = sendsMail ? 'invite' : 'noMail'

  return (
    <FormDrawer
      title={user.displayName ?? t('users.add')}
      form={form}
      onClose={onClose}>
      <TextInput
        label={t('users.name')}
        data-autofocus
        {...form.field('displayName')}
      />
      <TextInput label={t('users.employeeNo')} {...form.field('employeeNo')} />
      <EmailInput autoComplete="off" {...form.field('email')} />
      <Select
        label={t('users.role')}
        data={optionsOf('roles')}
        {...form.field('role')}
      />
      <SupervisorSelect userId={user.id} {...form.field('supervisorId')} />
      <Select
        label={t('users.language')}
        data={languageOptions}
        {...form.field('language')}
      />
      <NewPasswordInput
        label={t('users.startingPassword')}
        description={t(
          `users.passwordHelp.${user.id ? 'replace' : newUserHelp}`
        )}
        {...form.field('password')}
      />
      {user.active && sendsMail && (
        <Button
          variant="default"
          loading={invitation.isPending}
          onClick={() => invitation.mutate()}>
          {t('users.invite')}
        </Button>
      )}
      <Notice>{invitation.error?.message}</Notice>
      {user.id && (
        <Switch
          label={t('users.states.active')}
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
