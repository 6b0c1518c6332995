export default {
  errors: {
    no_supervisor: 'Sin supervisor asignado',
    leave_ends_early: 'El último día no puede ser anterior al primero.',
    leave_too_early: 'Esta fecha es anterior al año 2000. Revise el año.',
  },
  leaveDates: {
    day: 'D',
    dayAndMonth: 'D [de] MMMM',
    whole: 'D [de] MMMM [de] YYYY',
    range: 'Del %{from} al %{to}',
  },
}
