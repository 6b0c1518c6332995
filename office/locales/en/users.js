export default {
  users: {
    intro: 'Only people who are registered here, and active, can sign in.',
    add: 'Register user',
    search: 'Search name, number or e-mail',
    empty: 'Nobody is registered yet.',
    number: 'No.',
    roleHelp: {
      none: 'Decides what they may see and do.',
      employee: 'Reports issues, and looks up and counts stock.',
      technician: 'An employee who also edits presses and the cure sheet.',
      supervisor: 'Gets the floor’s alerts, answers issues and closes counts.',
      manager: 'As a supervisor, but alerted to low stock and escalations.',
      executive: 'Only reads the dashboard and the reports.',
      admin: 'Works in this back office, and not on the floor.',
    },
    byRole: 'Filter by role',
    anyRole: 'Any role',
    languageHelp: 'Of their mail.',
    supervisorHelp: 'Gets their leave messages.',
    noSupervisor: 'None',
    clearSupervisor: 'Remove the supervisor',
    noLeads: 'No active supervisor or manager found',
    leftBehind: {
      one: '%{names} reports to them, and can send no leave message until given a new supervisor.',
      other:
        '%{count} people report to them, and can send no leave message until given a new supervisor: %{names}.',
    },
    access: 'Access',
    states: {
      active: 'Active',
      inactive: 'Deactivated',
      noPassword: 'No password yet',
      starting: 'Starting password',
    },
    activeHelp:
      'A deactivated user is signed out at once. Their history stays.',
    passwordHelp: {
      invite: 'Leave it empty to mail them an invitation instead.',
      noMail:
        'No mail server is set, so they need this to sign in. They must then change it.',
      replace:
        'Only to replace a forgotten password. It signs them out everywhere.',
    },
    invite: 'Mail an invitation',
    invited: 'Invitation on its way to %{email}',
  },
}
