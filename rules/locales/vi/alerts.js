export default {
  errors: {
    escalation_order: 'Không thể báo lãnh đạo trước quản lý.',
    off_shift_needs_end: 'Hãy chọn lúc bạn trở lại.',
    off_shift_too_long: 'Hãy chọn thời điểm trong vòng %{days} ngày.',
    mail_server_missing: 'Chưa thiết lập máy chủ thư.',
    mail_not_sent: 'Máy chủ thư không nhận: %{reason}',
    mail_given_up: 'Thư này đã ngừng gửi và nội dung không còn được lưu.',
  },
  alertText: {
    issueOfSeverity: {
      low: 'Sự cố nhẹ',
      medium: 'Sự cố mới',
      high: 'Sự cố nghiêm trọng',
      critical: 'Sự cố khẩn cấp',
    },
    issueNew: '%{issue} vừa được báo',
    issueNewOnPress: '%{issue} ở %{pressCode}',
    escalated: 'Chuyển cấp: sự cố khẩn cấp',
    escalatedOnPress: 'Chuyển cấp: sự cố khẩn cấp ở %{pressCode}',
    escalatedBody: 'Chưa ai tiếp nhận sau %{minutes} phút. %{excerpt}',
    acknowledged: 'Sự cố bạn báo đã được tiếp nhận',
    acknowledgedOnPress: 'Sự cố bạn báo ở %{pressCode} đã được tiếp nhận',
    resolved: 'Sự cố bạn báo đã được giải quyết',
    resolvedOnPress: 'Sự cố bạn báo ở %{pressCode} đã được giải quyết',
    rejected: 'Sự cố bạn báo đã bị từ chối',
    rejectedOnPress: 'Sự cố bạn báo ở %{pressCode} đã bị từ chối',
    down: '%{pressCode} đang hỏng',
    maintenance: '%{pressCode} đang bảo trì',
    bladder: {
      due: '%{bladderCode} sắp tới hạn',
      over: '%{bladderCode} đã tới hạn',
      body: '%{pressCode} · %{cureCount}/%{cureLimit} lượt',
    },
    lowStock: {
      title: 'Sắp hết: %{productName}',
      body: '%{qty} %{unit} tại %{locationName}, tối thiểu %{minLevel}',
    },
    countSubmitted: {
      title: 'Đã nộp kiểm kê',
      body: '%{locationName} · đã đếm %{lines}, lệch %{differing}',
    },
    leaveMessage: 'Tin báo nghỉ phép của %{senderName}',
  },
  alertMail: {
    issues: 'Chưa ai tiếp nhận sự cố do %{reporterName} báo. Mở tại:',
    presses: 'Máy vẫn đang hỏng và chưa ai đọc cảnh báo. Mở tại:',
  },
  testMail: {
    subject: 'Thư thử của Treadshift',
    text: 'Thư từ máy chủ nhà máy đã đến được với bạn.',
  },
}
