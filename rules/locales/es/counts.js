export default {
  errors: {
    already_counted:
      'Ya se contó %{productName}. Sume la cantidad o reemplácela.',
    count_already_open: 'Ya hay un recuento en curso en %{locationName}.',
    count_changed:
      'El recuento cambió mientras lo revisaba. Revíselo de nuevo antes de cerrarlo.',
    count_is_open: 'Este recuento no se ha entregado.',
    count_is_closed: 'Este recuento ya está cerrado.',
    count_is_discarded: 'Este recuento se descartó.',
    count_full:
      'Un recuento admite %{limit} líneas como máximo. Ciérrelo y cuente el resto en otro.',
    line_full:
      'Una línea suma %{limit} entradas como máximo. Reemplácelas por su total.',
    location_not_in_use: 'Esta ubicación no existe o está dada de baja.',
    no_such_product: 'Este producto no existe.',
    quantity_missing: 'Escriba la cantidad. Si no hay, escriba 0.',
    quantity_negative: 'Una cantidad contada no puede ser negativa.',
    quantity_grouped:
      'Escríbala sin separador de miles: 1500, o 1,5 para uno y medio.',
    quantity_too_large: 'La cantidad máxima es 999.999.999,999.',
  },
}
