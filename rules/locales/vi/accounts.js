export default {
  errors: {
    sign_in_failed:
      'Sai e-mail hoặc mật khẩu. Nếu chưa có tài khoản, hãy liên hệ phòng công nghệ thông tin.',
    sign_in_needed: 'Phiên đăng nhập đã kết thúc. Hãy đăng nhập lại.',
    not_registered:
      'Tài khoản chưa đăng ký; hãy liên hệ phòng công nghệ thông tin',
    password_change_required: 'Hãy chọn mật khẩu riêng trước.',
    wrong_password: 'Đó không phải mật khẩu hiện tại của bạn.',
    same_password: 'Hãy chọn mật khẩu khác với mật khẩu hiện tại.',
    code_invalid: 'Liên kết này đã hết hạn hoặc đã được dùng.',
    email_taken: 'Người dùng khác đã có e-mail này.',
    employee_no_taken: 'Người dùng khác đã có mã nhân viên này.',
    not_a_supervisor: 'Hãy chọn một giám sát hoặc quản lý đang hoạt động.',
    own_supervisor: 'Không ai có thể tự giám sát chính mình.',
    last_admin: 'Đây là quản trị viên cuối cùng. Hãy đăng ký người khác trước.',
    mail_not_set:
      'Chưa có máy chủ thư nên không gửi được lời mời. Hãy cấp mật khẩu ban đầu.',
    user_inactive: 'Người dùng này đã bị khóa.',
  },
  roles: {
    technician: 'Kỹ thuật viên',
    employee: 'Nhân viên',
    supervisor: 'Giám sát',
    manager: 'Quản lý',
    executive: 'Lãnh đạo',
    admin: 'Quản trị viên',
  },
  accountMail: {
    invitation: {
      subject: 'Tài khoản Treadshift của bạn',
      text: 'Chào %{name},\n\nPhòng công nghệ thông tin đã đăng ký bạn trên Treadshift. Hãy chọn mật khẩu bằng liên kết này. Liên kết dùng được một lần, trong 7 ngày.\n\n%{link}\n',
    },
    reset: {
      subject: 'Đặt lại mật khẩu Treadshift',
      text: 'Chào %{name},\n\nHãy chọn mật khẩu mới bằng liên kết này. Liên kết dùng được một lần, trong một giờ. Nếu bạn không yêu cầu, hãy bỏ qua thư này.\n\n%{link}\n',
    },
  },
}
