export default {
  errors: {
    database_unavailable:
      'Máy chủ nhà máy không kết nối được cơ sở dữ liệu. Hãy thử lại sau giây lát.',
    storage_full:
      'Ổ đĩa của máy chủ nhà máy đã đầy nên dữ liệu này chưa được lưu. Hãy báo cho phòng công nghệ thông tin.',
  },
}
