export default {
  access: {
    signIn: 'Sign in',
    signOut: 'Sign out',
    signInIntro: 'For the information department.',
    adminsOnly:
      'The back office is for admins. Use the Treadshift app instead.',
    notAnAdmin: 'Not an admin? Open the app',
    password: 'Password',
    reveal: 'Show what is typed',
    startingPassword: 'Starting password',
    newPassword: 'New password',
    savePassword: 'Save password',
    backToSignIn: 'Back to sign-in',
    askAgain: 'Ask for a new link',
    firstPasswordIntro:
      'Replace your starting password with one that only you know.',
    setup: {
      title: 'Set up your plant',
      intro: 'You become its first admin, and register everyone else.',
      noCode:
        'Open the whole set-up link that the server printed when it started.',
      plantName: 'Plant name',
      yourName: 'Your name',
      submit: 'Create the plant',
    },
    welcome: {
      title: 'Welcome',
      intro: 'Choose the password that you will sign in with.',
    },
    reset: {
      title: 'Choose a new password',
      intro: 'This signs you out on every device.',
    },
    done: {
      title: 'Password saved',
      intro: 'Sign in with your work e-mail and this password.',
      app: 'Open the app',
      office: 'Admins: open the back office',
    },
    forgot: {
      link: 'Forgot password?',
      title: 'Forgot password',
      intro: 'We will mail you a link to choose a new password.',
      submit: 'Send the link',
      sent: 'If that address is registered, a link is on its way. It works for one hour.',
      noMail:
        'This plant sends no mail. Contact the information department for a new starting password.',
    },
  },
}
