export default {
  errors: {
    sign_in_failed:
      'Wrong e-mail or password. If you have no account yet, contact the information department.',
    sign_in_needed: 'Your sign-in has ended. Sign in again.',
    not_registered:
      'Account not registered; contact the information department',
    password_change_required: 'Choose your own password first.',
    wrong_password: 'That is not your current password.',
    same_password: 'Choose a password that differs from the current one.',
    code_invalid: 'This link has expired or was already used.',
    email_taken: 'Another user has this e-mail address.',
    employee_no_taken: 'Another user has this employee number.',
    not_a_supervisor: 'Choose an active supervisor or manager.',
    own_supervisor: 'Nobody can be their own supervisor.',
    last_admin: 'This is the last active admin. Register another one first.',
    mail_not_set:
      'No mail server is set, so no invitation can be sent. Give a starting password.',
    user_inactive: 'This user is deactivated.',
  },
  roles: {
    technician: 'Technician',
    employee: 'Employee',
    supervisor: 'Supervisor',
    manager: 'Manager',
    executive: 'Executive',
    admin: 'Admin',
  },
  accountMail: {
    invitation: {
      subject: 'Your Treadshift account',
      text: 'Hello %{name},\n\nThe information department has registered you in Treadshift. Choose your password with this link. It works once, for 7 days.\n\n%{link}\n',
    },
    reset: {
      subject: 'Reset your Treadshift password',
      text: 'Hello %{name},\n\nChoose a new password with this link. It works once, for one hour. If you did not ask for it, ignore this message.\n\n%{link}\n',
    },
  },
}
