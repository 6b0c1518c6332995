export default {
  errors: {
    range_backwards: 'Ngày kết thúc đứng trước ngày bắt đầu.',
    range_too_long: 'Hãy chọn khoảng thời gian tối đa %{limit} ngày (ba năm).',
    date_out_of_reach: 'Phải là một ngày từ năm 2000 đến năm 2999.',
    handover_too_early: 'Ca này chưa bắt đầu nên chưa có bản bàn giao.',
  },
}
