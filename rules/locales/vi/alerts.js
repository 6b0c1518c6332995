export default {
  errors: {
    escalation_order: 'Không thể báo ban điều hành trước quản lý.',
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
      high: 'Sự cố nặng',
      critical: 'Sự cố nghiêm trọng',
    },
    issueNew: '%{issue} vừa được báo',
    issueNewOnPress: '%{issue} ở %{pressCode}',
    escalated: 'Chuyển cấp: sự cố nghiêm trọng',
    escalatedOnPress: 'Chuyển cấp: sự cố nghiêm trọng ở %{pressCode}',
    escalatedBody: 'Chưa ai tiếp nhận sau %{minutes} phút. %{excerpt}',
    acknowledged: 'Sự cố bạn báo đã được tiếp nhận',
    acknowledgedOnPress: 'Sự cố bạn báo ở %{pressCode} đã được tiếp nhận',
    resolved: 'Sự cố bạn báo đã được xử lý',
    resolvedOnPress: 'Sự cố bạn báo ở %{pressCode} đã được xử lý',
    rejected: 'Sự cố bạn báo đã bị từ chối',
    rejectedOnPress: 'Sự cố bạn báo ở %{pressCode} đã bị từ chối',
    down: '%{pressCode} dừng do hỏng',
    maintenance: '%{pressCode} đang bảo trì',
    bladder: {
      due: '%{bladderCode} sắp hết tuổi thọ',
      over: '%{bladderCode} đã đến giới hạn',
      body: '%{pressCode} · %{cureCount} trên %{cureLimit} lượt lưu hóa',
    },
    lowStock: {
      title: 'Tồn kho thấp: %{productName}',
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
    presses: 'Máy vẫn dừng do hỏng và chưa ai đọc cảnh báo. Mở tại:',
  },
  testMail: {
    subject: 'Thư thử của Treadshift',
    text: 'Thư từ máy chủ nhà máy đã đến được với bạn.',
  },
}
