export default {
  mail: {
    intro:
      'Invitations, password resets, escalations and unanswered alerts go by mail.',
    notSet: 'No mail server is set.',
    notSetHelp:
      'Nobody gets invitations or reset links, and an urgent alert does not reach a person whose app is closed. Set TREADSHIFT_SMTP_URL and TREADSHIFT_MAIL_FROM, then restart the server.',
    server: 'Mail server',
    from: 'Sends as %{from}',
    retrying: 'Being retried',
    givenUp: 'Given up',
    sendTest: 'Send a test mail',
    testSent:
      'The mail server took the test mail. Look for it at %{recipient}.',
    failed: 'Could not be sent',
    search: 'Search recipient or subject',
    empty: 'No mail has failed.',
    written: 'Written',
    mail: 'Recipient and subject',
    cause: 'Cause',
    nextTry: 'Next try',
    attempts: { one: 'Tried once', other: 'Tried %{count} times' },
    actions: 'Actions',
    retry: 'Try now',
    retried: 'Trying again',
    discard: 'Discard',
    confirmDiscard: 'Discard for good',
    discarded: 'Mail discarded',
  },
}
