export default {
  errors: {
    note_required: 'Write a note for the person who reported it.',
    acknowledge_first: 'Acknowledge this issue before resolving it.',
    already_acknowledged: 'Someone has already acknowledged this issue.',
    issue_closed: 'This issue has already been resolved or rejected.',
    unknown_photo:
      'This photo was not uploaded by you, or is in another issue.',
    too_many_photos: 'An issue takes at most %{limit} photos.',
    not_a_photo: 'This file is not a whole JPEG, PNG or WebP picture.',
  },
  issueCategories: {
    bladder: 'Bladder',
    mould: 'Mould',
    press: 'Press',
    quality: 'Quality',
    safety: 'Safety',
    other: 'Other',
  },
  severities: {
    low: 'Low',
    medium: 'Medium',
    high: 'High',
    critical: 'Critical',
  },
  issueStatuses: {
    open: 'Open',
    acknowledged: 'Acknowledged',
    resolved: 'Resolved',
    rejected: 'Rejected',
  },
}
