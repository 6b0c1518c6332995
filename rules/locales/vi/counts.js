export default {
  errors: {
    already_counted: '%{productName} đã được đếm. Hãy cộng thêm hoặc thay thế.',
    count_already_open: '%{locationName} đang được kiểm kê.',
    count_changed:
      'Đợt kiểm kê đã thay đổi trong lúc bạn xem. Hãy kiểm tra lại trước khi chốt.',
    count_is_open: 'Đợt kiểm kê này chưa được nộp.',
    count_is_closed: 'Đợt kiểm kê này đã chốt.',
    count_is_discarded: 'Đợt kiểm kê này đã bị bỏ.',
    count_full:
      'Một đợt kiểm kê có tối đa %{limit} dòng. Hãy chốt rồi đếm phần còn lại trong đợt mới.',
    line_full:
      'Một dòng cộng tối đa %{limit} lần nhập. Hãy thay bằng tổng của chúng.',
    location_not_in_use: 'Vị trí này không tồn tại hoặc đã ngừng sử dụng.',
    no_such_product: 'Sản phẩm này không tồn tại.',
    quantity_missing: 'Hãy nhập số lượng. Nếu không có, nhập 0.',
    quantity_negative: 'Số lượng đếm không được âm.',
    quantity_grouped:
      'Hãy nhập không có dấu hàng nghìn: 1500, hoặc 1,5 nếu là một rưỡi.',
    quantity_too_large: 'Số lượng tối đa là 999.999.999,999.',
  },
}
