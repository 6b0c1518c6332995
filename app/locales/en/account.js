export default {
  signIn: {
    tagline: 'Presses, bladders and stock, on the floor',
    email: 'Work e-mail',
    password: 'Password',
    submit: 'Sign in',
    forgot: 'Forgot password?',
  },
  forgot: {
    title: 'Forgot password',
    intro: 'We will mail you a link to choose a new password.',
    submit: 'Send the link',
    backToSignIn: 'Back to sign-in',
    sent: {
      title: 'Check your mail',
      message:
        'If %{email} is registered, a link is on its way. It works for one hour.',
    },
    noMail: {
      title: 'Contact the information department',
      message:
        'This plant sends no mail. They will give you a new starting password.',
    },
  },
  server: {
    title: 'Plant server',
    intro: 'The information department has the address, and a QR code of it.',
    address: 'Address',
    scan: 'Scan the QR code',
    submit: 'Connect',
    saved: 'Connected to the plant server',
    unreachable:
      '%{address} does not answer. Check the Wi-Fi and the plant server address.',
  },
  password: {
    first: {
      title: 'Choose a password',
      intro: 'Replace your starting password with one that only you know.',
      current: 'Starting password',
    },
    later: {
      title: 'Change password',
      intro: 'This signs you out on every other device.',
      current: 'Current password',
    },
    new: 'New password',
    submit: 'Save password',
    changed: 'Password changed',
  },
  lock: {
    title: 'App lock',
    help: 'Asks for your fingerprint, face or passcode after 5 minutes away',
    installedOnly: 'Only in the installed phone app',
    needsScreenLock: "Set a screen lock in the phone's settings first.",
    prompt: 'Unlock Treadshift',
    locked: 'Treadshift is locked',
    howToUnlock: "Use your fingerprint, your face or the phone's passcode.",
    unlock: 'Unlock',
    usePassword: 'Sign in with a password instead',
  },
  users: {
    search: 'Name, number or e-mail',
    readOnly: 'Register and change users in the back office: %{address}',
    noMatch: 'Nobody matches',
    inactive: 'Deactivated',
  },
  me: {
    settings: 'Settings',
    language: 'Language',
    supervisor: 'Supervisor: %{name}',
    noSupervisor: 'No supervisor assigned',
    signOut: 'Sign out',
    unsentTitle: {
      one: '1 item is not sent yet',
      other: '%{count} items are not sent yet',
    },
    unsentMessage:
      'What is unsent stays on this phone, hidden from others, until you sign in on it again.',
    staySignedIn: 'Stay signed in',
    signOutAnyway: 'Sign out anyway',
  },
}
