export default {
  errors: {
    defects_over_cures: 'No puede haber más defectos que ciclos.',
    cure_in_future:
      'Esta hora va más de 5 minutos adelantada. Revise el reloj.',
    shift_not_begun: 'Este turno no había empezado cuando se abrió la hoja.',
    not_on_sheet: 'Eso no es lo que tenía esta prensa durante el turno.',
    row_given_twice: 'Esta prensa y esta vejiga aparecen dos veces.',
    shifts_out_of_order:
      'Indique un inicio distinto para cada turno, en el orden en que se trabajan.',
    count_needs_correction:
      'El número de ciclos solo cambia al registrar ciclos o con una corrección (correct-count), que requiere un motivo.',
    bladder_needs_swap:
      'Para cambiar la vejiga, envíe bladderOut y bladderInId.',
    bladder_not_in_stock: '%{bladder} no está en el almacén.',
    bladder_not_scrapped: '%{bladder} no está desechada.',
    code_needs_number: 'Termine el código con un número, como B-1001.',
  },
}
