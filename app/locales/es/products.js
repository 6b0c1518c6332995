export default {
  panes: { search: 'Buscar' },
  products: {
    search: 'Código o nombre',
    lowOnly: 'Bajos',
    low: 'Bajo',
    lowIn: '%{places}, mínimo %{minimum}',
    lowSomewhere: 'Una ubicación tiene menos de %{minimum}',
    lowStock: 'Existencias bajas',
    recent: 'Recientes',
    all: 'Todos los productos',
    onPhone: '%{number} en el teléfono',
    waiting: 'Esperando al servidor de la planta…',
    partial:
      'Este teléfono solo guarda parte de los productos. El resto necesita conexión.',
    choose: 'Elija un producto',
    scan: 'Escanear',
    scanTitle: 'Escanear un producto',
    scanned: 'El código era %{code}. También puede buscar por nombre.',
    product: 'Producto',
    retired: 'De baja',
    onHand: 'Existencias totales',
    minLevel: 'Mínimo por ubicación',
    byLocation: 'Por ubicación',
    below: 'Faltan %{amount}',
    noStock: 'Ninguna ubicación guarda este producto.',
    lastMovements: 'Últimos movimientos',
    movements: 'Movimientos',
    noMovements: 'Aún no hay movimientos',
    setTo: 'Fijado en %{amount}',
    superseded: 'Llegó tarde. Las existencias ya lo incluían.',
    empty: {
      none: {
        title: 'Aún no hay productos',
        message:
          'El departamento de informática los añade en la web de administración.',
      },
      noMatch: {
        title: 'Producto no encontrado',
        message:
          'Pruebe con menos palabras o parte del código, o escanee la etiqueta.',
      },
      noneLow: {
        title: 'No falta nada',
        message:
          'Un producto aparece aquí cuando una ubicación baja de su mínimo.',
      },
      noLowMatch: {
        title: 'Ningún producto bajo coincide',
        message: 'Desactive «Bajos» para buscar en todos.',
      },
      mayMiss: {
        title: 'No está en este teléfono',
        message:
          'Solo guarda parte de los productos, así que esta búsqueda puede necesitar conexión.',
      },
    },
  },
}
