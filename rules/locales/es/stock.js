export default {
  stockMovements: {
    received: 'Entrada',
    issued: 'Salida',
    count: 'Recuento cerrado',
    import: 'Importación',
    adjustment: 'Ajuste',
  },
  errors: {
    product_not_found: 'Producto no encontrado',
    product_not_on_phone:
      'No está en la lista guardada en este teléfono. Puede que necesite conexión.',
    too_many_decimals: 'Use 3 decimales como máximo.',
    barcode_taken: 'Este código de barras ya es de %{code}, %{name}.',
    unknown_product: 'Ningún producto tiene el código %{productCode}.',
    unknown_location: 'Ninguna ubicación tiene el código %{locationCode}.',
    movement_ahead:
      'El movimiento %{clientId} está adelantado más de %{minutes} minutos. Revise el reloj del emisor.',
    level_too_large:
      'Las existencias de %{product} en %{location} superarían 999.999.999,999.',
    location_not_empty:
      '%{name} aún tiene existencias. Trasládelas o ajústelas a 0 primero.',
  },
}
