export default {
  errors: {
    escalation_order: 'Executives cannot be told before managers.',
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
  },
}
