export default {
  stockMovements: {
    received: 'Nhập kho',
    issued: 'Xuất kho',
    count: 'Đã chốt kiểm kê',
    import: 'Số tồn từ tệp',
    adjustment: 'Điều chỉnh',
  },
  errors: {
    product_not_found: 'Không tìm thấy sản phẩm',
    product_not_on_phone:
      'Không có trong danh sách lưu trên điện thoại này. Có thể cần kết nối.',
    too_many_decimals: 'Dùng tối đa 3 chữ số thập phân.',
    barcode_taken: 'Mã vạch này đã thuộc về %{code}, %{name}.',
    unknown_product: 'Không có sản phẩm nào mang mã %{productCode}.',
    unknown_location: 'Không có vị trí nào mang mã %{locationCode}.',
    movement_ahead:
      'Giao dịch %{clientId} có thời gian vượt hiện tại hơn %{minutes} phút. Hãy kiểm tra đồng hồ bên gửi.',
    level_too_large:
      'Tồn kho của %{product} tại %{location} sẽ vượt 999.999.999,999.',
    location_not_empty:
      '%{name} vẫn còn tồn kho. Hãy chuyển đi hoặc điều chỉnh về 0 trước.',
  },
}
