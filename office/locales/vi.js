import accounts from '#rules/locales/vi/accounts.js'
import common from '#rules/locales/vi/common.js'

const staffPages = {
  fields: { email: 'E-mail công việc' },
  access: {
    reveal: 'Hiện nội dung đã nhập',
    newPassword: 'Mật khẩu mới',
    savePassword: 'Lưu mật khẩu',
    backToSignIn: 'Về trang đăng nhập',
    askAgain: 'Yêu cầu liên kết mới',
    welcome: {
      title: 'Chào mừng bạn',
      intro: 'Hãy chọn mật khẩu dùng để đăng nhập.',
    },
    reset: {
      title: 'Chọn mật khẩu mới',
      intro: 'Bạn sẽ bị đăng xuất trên mọi thiết bị.',
    },
    done: {
      title: 'Đã lưu mật khẩu',
      intro: 'Hãy đăng nhập bằng e-mail công việc và mật khẩu này.',
      app: 'Mở ứng dụng',
      office: 'Quản trị viên: mở trang quản trị',
    },
    forgot: {
      title: 'Quên mật khẩu',
      intro: 'Chúng tôi sẽ gửi cho bạn liên kết để chọn mật khẩu mới.',
      submit: 'Gửi liên kết',
      sent: 'Nếu địa chỉ đó đã đăng ký, liên kết đang được gửi đến. Liên kết dùng được trong một giờ.',
      noMail:
        'Nhà máy này không gửi thư. Hãy liên hệ phòng công nghệ thông tin để nhận mật khẩu ban đầu mới.',
    },
  },
}

export default [common, accounts, staffPages]
