export default {
  panes: {
    leave: 'Nghỉ phép',
  },
  dateField: {
    choose: 'Chọn ngày',
  },
  leave: {
    title: 'Tin báo nghỉ phép',
    write: 'Tin mới',
    received: {
      name: 'Đã nhận',
      emptyMessage: 'Khi có người trong tổ báo nghỉ, tin của họ sẽ hiện ở đây.',
    },
    sent: {
      name: 'Đã gửi',
      emptyMessage:
        'Hãy báo cho người giám sát những ngày bạn nghỉ, rồi xem ở đây khi họ đã đọc.',
    },
    emptyTitle: 'Chưa có tin báo nghỉ phép',
    to: 'Gửi %{name}',
    firstDay: 'Ngày đầu',
    lastDay: 'Ngày cuối',
    days: {
      one: '1 ngày',
      other: '%{count} ngày',
    },
    away: 'Nghỉ %{days}',
    message: 'Nội dung',
    placeholder: 'Người giám sát cần biết điều gì?',
    send: 'Gửi tin',
    saved: 'Đã lưu tin',
    noSupervisorHelp:
      'Hãy đề nghị phòng công nghệ thông tin gán người giám sát cho bạn.',
    unread: 'Chưa đọc',
    notReadYet: 'Chưa được đọc',
    read: 'Đã đọc',
    markRead: 'Đánh dấu đã đọc',
  },
}
