export default {
  errors: {
    no_supervisor: 'Chưa có người giám sát',
    leave_ends_early: 'Ngày cuối không được trước ngày đầu.',
    leave_too_early: 'Ngày này trước năm 2000. Hãy kiểm tra lại năm.',
  },
  leaveDates: {
    day: 'D',
    dayAndMonth: 'D/M',
    whole: 'D/M/YYYY',
    range: 'Từ %{from} đến %{to}',
  },
}
