export default {
  errors: {
    escalation_order: 'Executives cannot be told before managers.',
    off_shift_needs_end: 'Choose when you are back.',
    off_shift_too_long: 'Choose a time within %{days} days.',
    mail_server_missing: 'No mail server is set.',
    mail_not_sent: 'The mail server did not take it: %{reason}',
    mail_given_up: 'This mail was given up on, and its text is no longer kept.',
  },
  alertText: {
    issueOfSeverity: {
      low: 'Minor issue',
      medium: 'New issue',
      high: 'Serious issue',
      critical: 'Critical issue',
    },
    issueNew: '%{issue} reported',
    issueNewOnPress: '%{issue} on %{pressCode}',
    escalated: 'Escalated: critical issue',
    escalatedOnPress: 'Escalated: critical issue on %{pressCode}',
    escalatedBody: 'Not acknowledged after %{minutes} min. %{excerpt}',
    acknowledged: 'Your issue was acknowledged',
    acknowledgedOnPress: 'Your issue on %{pressCode} was acknowledged',
    resolved: 'Your issue was resolved',
    resolvedOnPress: 'Your issue on %{pressCode} was resolved',
    rejected: 'Your issue was rejected',
    rejectedOnPress: 'Your issue on %{pressCode} was rejected',
    down: '%{pressCode} is down',
    maintenance: '%{pressCode} is in maintenance',
    bladder: {
      due: '%{bladderCode} is nearly worn',
      over: '%{bladderCode} has reached its limit',
      body: '%{pressCode} · %{cureCount} of %{cureLimit} cures',
    },
    lowStock: {
      title: 'Low stock: %{productName}',
      body: '%{qty} %{unit} in %{locationName}, minimum %{minLevel}',
    },
    countSubmitted: {
      title: 'Count submitted',
      body: '%{locationName} · %{lines} counted, %{differing} different',
    },
    leaveMessage: 'Leave message from %{senderName}',
  },
  alertMail: {
    issues:
      'Nobody has acknowledged this report from %{reporterName}. Open it:',
    presses: 'The press is still down, and nobody has read its alert. Open it:',
  },
  testMail: {
    subject: 'Treadshift test mail',
    text: 'Mail from your plant server reaches you.',
  },
}
