export default {
  signIn: {
    tagline: 'Máy lưu hóa, màng và tồn kho, ngay tại xưởng',
    email: 'E-mail công việc',
    password: 'Mật khẩu',
    submit: 'Đăng nhập',
    forgot: 'Quên mật khẩu?',
  },
  forgot: {
    title: 'Quên mật khẩu',
    intro: 'Chúng tôi sẽ gửi cho bạn liên kết để chọn mật khẩu mới.',
    submit: 'Gửi liên kết',
    backToSignIn: 'Về trang đăng nhập',
    sent: {
      title: 'Hãy xem hộp thư',
      message:
        'Nếu %{email} đã đăng ký, liên kết đang được gửi đến. Liên kết dùng được trong một giờ.',
    },
    noMail: {
      title: 'Hãy liên hệ phòng công nghệ thông tin',
      message:
        'Nhà máy này không gửi thư. Họ sẽ cấp cho bạn mật khẩu ban đầu mới.',
    },
  },
  server: {
    title: 'Máy chủ',
    intro: 'Phòng công nghệ thông tin có địa chỉ và mã QR của máy chủ.',
    address: 'Địa chỉ',
    scan: 'Quét mã QR',
    submit: 'Kết nối',
    saved: 'Đã kết nối với máy chủ nhà máy',
    unreachable:
      '%{address} không phản hồi. Hãy kiểm tra Wi-Fi và địa chỉ máy chủ.',
  },
  password: {
    first: {
      title: 'Chọn mật khẩu',
      intro: 'Hãy thay mật khẩu ban đầu bằng mật khẩu chỉ mình bạn biết.',
      current: 'Mật khẩu ban đầu',
    },
    later: {
      title: 'Đổi mật khẩu',
      intro: 'Bạn sẽ bị đăng xuất trên mọi thiết bị khác.',
      current: 'Mật khẩu hiện tại',
    },
    new: 'Mật khẩu mới',
    submit: 'Lưu mật khẩu',
    changed: 'Đã đổi mật khẩu',
  },
  lock: {
    title: 'Khóa ứng dụng',
    help: 'Hỏi vân tay, khuôn mặt hoặc mật mã sau 5 phút rời ứng dụng',
    installedOnly: 'Chỉ có trong ứng dụng cài trên điện thoại',
    needsScreenLock: 'Hãy đặt khóa màn hình trong cài đặt điện thoại trước.',
    prompt: 'Mở khóa Treadshift',
    locked: 'Treadshift đang khóa',
    howToUnlock: 'Dùng vân tay, khuôn mặt hoặc mật mã của điện thoại.',
    unlock: 'Mở khóa',
    usePassword: 'Đăng nhập bằng mật khẩu',
  },
  users: {
    search: 'Tên, mã số hoặc e-mail',
    readOnly: 'Đăng ký và sửa người dùng trong trang quản trị: %{address}',
    noMatch: 'Không có ai phù hợp',
    inactive: 'Đã khóa',
  },
  me: {
    settings: 'Cài đặt',
    language: 'Ngôn ngữ',
    supervisor: 'Giám sát: %{name}',
    noSupervisor: 'Chưa có người giám sát',
    signOut: 'Đăng xuất',
    unsentTitle: 'Còn %{count} mục chưa gửi',
    unsentMessage:
      'Các mục chưa gửi vẫn ở trên điện thoại này, người khác không thấy, cho đến khi bạn đăng nhập lại.',
    staySignedIn: 'Ở lại',
    signOutAnyway: 'Vẫn đăng xuất',
  },
}
