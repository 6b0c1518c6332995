export default {
  panes: { search: 'Tra cứu' },
  products: {
    search: 'Mã hoặc tên',
    lowOnly: 'Sắp hết',
    low: 'Sắp hết',
    lowIn: '%{places}, tối thiểu %{minimum}',
    lowSomewhere: 'Có vị trí còn dưới %{minimum}',
    lowStock: 'Hàng sắp hết',
    recent: 'Gần đây',
    all: 'Tất cả sản phẩm',
    onPhone: '%{number} trên điện thoại',
    waiting: 'Đang chờ máy chủ nhà máy…',
    partial:
      'Điện thoại này chỉ lưu một phần sản phẩm. Phần còn lại cần kết nối.',
    choose: 'Chọn sản phẩm',
    scan: 'Quét',
    scanTitle: 'Quét sản phẩm',
    scanned: 'Mã vừa đọc: %{code}. Bạn cũng có thể tìm theo tên.',
    product: 'Sản phẩm',
    retired: 'Ngừng sử dụng',
    onHand: 'Tổng tồn kho',
    minLevel: 'Tối thiểu mỗi vị trí',
    byLocation: 'Theo vị trí',
    below: 'Thiếu %{amount}',
    noStock: 'Chưa có vị trí nào chứa sản phẩm này.',
    lastMovements: 'Giao dịch gần nhất',
    movements: 'Giao dịch kho',
    noMovements: 'Chưa có giao dịch nào',
    setTo: 'Đặt thành %{amount}',
    superseded: 'Đến muộn. Số tồn đã tính giao dịch này.',
    empty: {
      none: {
        title: 'Chưa có sản phẩm nào',
        message: 'Phòng công nghệ thông tin thêm sản phẩm ở trang quản trị.',
      },
      noMatch: {
        title: 'Không tìm thấy sản phẩm',
        message: 'Hãy thử ít từ hơn, một phần của mã, hoặc quét nhãn.',
      },
      noneLow: {
        title: 'Không có hàng sắp hết',
        message: 'Sản phẩm hiện ở đây khi có vị trí xuống dưới mức tối thiểu.',
      },
      noLowMatch: {
        title: 'Không có hàng sắp hết nào khớp',
        message: 'Tắt “Sắp hết” để tìm trong tất cả.',
      },
      mayMiss: {
        title: 'Không có trên điện thoại này',
        message:
          'Điện thoại chỉ lưu một phần sản phẩm, nên tìm kiếm này có thể cần kết nối.',
      },
    },
  },
}
