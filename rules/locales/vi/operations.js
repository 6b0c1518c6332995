export default {
  errors: {
    database_unavailable:
      'Máy chủ nhà máy không kết nối được cơ sở dữ liệu. Hãy thử lại sau giây lát.',
    saving_paused:
      'Dữ liệu đã được tiếp nhận, nhưng máy chủ nhà máy gặp sự cố nên việc lưu bị tạm dừng. Phần còn lại sẽ được lưu ngay khi sự cố được khắc phục. Hãy báo cho phòng công nghệ thông tin.',
    still_saving:
      'Một lần nhập dữ liệu hoặc kiểm kê trước đó vẫn đang được lưu. Hãy thử lại sau giây lát. Nếu vẫn như vậy, hãy báo cho phòng công nghệ thông tin.',
    storage_full:
      'Ổ đĩa của máy chủ nhà máy đã đầy nên dữ liệu này chưa được lưu. Hãy báo cho phòng công nghệ thông tin.',
  },
}
