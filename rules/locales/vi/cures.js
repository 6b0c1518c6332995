export default {
  errors: {
    defects_over_cures: 'Số lỗi không thể nhiều hơn số lượt lưu hóa.',
    cure_in_future:
      'Thời điểm này vượt quá hiện tại hơn 5 phút. Hãy kiểm tra đồng hồ.',
    shift_not_begun: 'Ca này chưa bắt đầu khi phiếu được mở.',
    not_on_sheet: 'Màng này không khớp với màng trong máy ở ca đó.',
    row_given_twice: 'Máy và màng này bị nhập hai lần.',
    shifts_out_of_order:
      'Hãy nhập giờ bắt đầu riêng cho từng ca, theo thứ tự làm việc.',
    count_needs_correction:
      'Số lượt lưu hóa chỉ thay đổi khi ghi lượt mới hoặc khi điều chỉnh (correct-count) kèm lý do.',
    bladder_needs_swap: 'Để thay màng, hãy gửi bladderOut và bladderInId.',
    bladder_not_in_stock: '%{bladder} không có trong kho.',
    bladder_not_scrapped: '%{bladder} chưa bị loại bỏ.',
    code_needs_number: 'Mã phải kết thúc bằng một số, ví dụ B-1001.',
  },
}
