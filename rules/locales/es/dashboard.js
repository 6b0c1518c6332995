export default {
  errors: {
    range_backwards: 'El periodo termina antes de empezar.',
    range_too_long:
      'Elija un periodo de %{limit} días (tres años) como máximo.',
    date_out_of_reach: 'Debe ser una fecha entre los años 2000 y 2999.',
    handover_too_early:
      'Este turno no ha empezado, así que aún no tiene relevo.',
  },
}
