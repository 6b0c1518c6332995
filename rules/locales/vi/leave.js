export default {
  errors: {
    no_supervisor: 'Chưa được gán người giám sát',
    leave_ends_early: 'Ngày cuối không được trước ngày đầu.',
    leave_too_early: 'Ngày này trước năm 2000. Hãy kiểm tra lại năm.',
  },
  leaveDates: {
    day: 'D',
    dayAndMonth: 'D [tháng] M',
    whole: 'D [tháng] M [năm] YYYY',
    range: 'Từ %{from} đến %{to}',
  },
}
