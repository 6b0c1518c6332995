export default {
  errors: {
    note_required: 'Hãy viết ghi chú cho người báo cáo.',
    acknowledge_first: 'Hãy tiếp nhận sự cố trước khi giải quyết.',
    already_acknowledged: 'Đã có người tiếp nhận sự cố này.',
    issue_closed: 'Sự cố này đã được giải quyết hoặc bị từ chối.',
    unknown_photo:
      'Ảnh này không phải do bạn tải lên hoặc đã thuộc sự cố khác.',
    too_many_photos: 'Mỗi sự cố có tối đa %{limit} ảnh.',
    not_a_photo: 'Tệp này không phải ảnh JPEG, PNG hoặc WebP hoàn chỉnh.',
  },
  issueCategories: {
    bladder: 'Màng',
    mould: 'Khuôn',
    press: 'Máy',
    quality: 'Chất lượng',
    safety: 'An toàn',
    other: 'Khác',
  },
  severities: { low: 'Thấp', medium: 'Vừa', high: 'Cao', critical: 'Khẩn cấp' },
  issueStatuses: {
    open: 'Đang mở',
    acknowledged: 'Đã tiếp nhận',
    resolved: 'Đã giải quyết',
    rejected: 'Đã từ chối',
  },
}
