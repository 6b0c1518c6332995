export default {
  panes: { counts: 'Recuentos' },
  counts: {
    count: 'Recuento',
    title: 'Recuento: %{locationName}',
    filters: { running: 'En curso', ended: 'Terminados' },
    statuses: {
      open: 'Contando',
      recount: 'A recontar',
      submitted: 'Enviado',
      closed: 'Cerrado',
      discarded: 'Descartado',
    },
    empty: {
      running: 'No hay recuentos en curso',
      ended: 'Aún no hay recuentos terminados',
      start: 'Inicie un recuento y cualquiera en planta podrá unirse.',
      wait: 'Cuando un supervisor inicie un recuento, podrá unirse aquí.',
    },
    start: {
      action: 'Iniciar recuento',
      title: '¿Qué ubicación?',
      search: 'Nombre o código de ubicación',
      scan: 'Escanear la ubicación',
      choose: 'Elegir de la lista',
      none: 'No se encontró la ubicación',
      noneHelp: 'El departamento de informática añade las ubicaciones.',
    },
    lines: { one: '1 línea', other: '%{count} líneas' },
    differ: { one: '1 difiere', other: '%{count} difieren' },
    countedHeading: 'Contado',
    noLines: 'Escanee el primer artículo',
    noLinesHelp:
      'Escanee una etiqueta, escriba cuánto hay y pase a la siguiente. También funciona sin señal.',
    findByName: 'Buscar un producto por nombre',
    expected: 'Esperado %{qty}',
    counted: 'Contado %{qty}',
    newItem: 'Artículo nuevo',
    match: 'Coincide',
    quantity: 'Cantidad',
    review: 'Revisar y enviar',
    seeSummary: 'Ver el resumen',
    keepCounting: 'Seguir contando',
    arrivedLate:
      'Llegó tarde y no se registró: %{productName}. El recuento había terminado.',
    notices: {
      submitted: 'Enviado por %{submittedByName}',
      submittedHelp: 'Sus líneas se aceptan hasta que un supervisor lo cierre.',
      recount: 'Devuelto para recontar',
      recountHelp: 'Escanee de nuevo las líneas que difieren y envíelo.',
    },
    clash: {
      title: '¿Sumar o reemplazar?',
      counted: 'Ya se contó %{name}: %{entries}.',
      yours: 'Usted contó %{amount}.',
      add: 'Sumar, total %{amount}',
      replace: 'Reemplazar por %{amount}',
      keep: 'Dejar %{amount}',
      prompt: 'Contado dos veces. Toque para sumar o reemplazar.',
    },
    takeOut: {
      action: 'Quitar la línea',
      title: '¿Quitar esta línea?',
      message:
        'El producto conservará sus existencias. Si aquí no hay, cuente 0.',
    },
    parts: {
      late: 'Tarde, sin registrar',
      differing: 'Difieren',
      uncounted: 'Sin contar',
      matching: 'Coinciden',
    },
    keepLevel: 'No cambian',
    nothingHere: 'Aquí no hay líneas',
    movedSince: 'Hubo movimientos tras el escaneo: quedan %{amount}',
    low: 'Por debajo del mínimo',
    waits: {
      submit: 'Pendiente de envío',
      connection: 'Se enviará en cuanto responda el servidor de la planta.',
      unsent: {
        one: 'Antes debe enviarse 1 línea de este teléfono.',
        other: 'Antes deben enviarse %{count} líneas de este teléfono.',
      },
      refused: {
        one: 'Antes debe atender 1 línea.',
        other: 'Antes debe atender %{count} líneas.',
      },
      supervisor: 'Enviado. Un supervisor lo cerrará.',
    },
    submit: {
      action: 'Enviar recuento',
      afterLines: '%{locationName} · se envía tras sus líneas',
    },
    recount: {
      action: 'Devolver para recontar',
      title: '¿Devolverlo?',
      message: 'El recuento se reabre con sus líneas y no se registra nada.',
      confirm: 'Devolver',
      done: 'Devuelto para recontar',
    },
    discard: {
      action: 'Descartar recuento',
      title: '¿Descartar este recuento?',
      message:
        'No se registra ninguna línea y las existencias no cambian. No se puede deshacer.',
      confirm: 'Descartar',
      done: 'Recuento descartado',
    },
    close: {
      action: 'Cerrar recuento',
      title: '¿Registrar este recuento?',
      posted: {
        one: 'Fija las existencias de 1 producto.',
        other: 'Fija las existencias de %{count} productos.',
      },
      differing: {
        one: '1 difiere de lo esperado.',
        other: '%{count} difieren de lo esperado.',
      },
      moved: {
        one: '1 tuvo movimientos tras el escaneo, que se mantienen.',
        other:
          '%{count} tuvieron movimientos tras el escaneo, que se mantienen.',
      },
      low: {
        one: '1 queda bajo su mínimo. Se avisa a los gerentes.',
        other: '%{count} quedan bajo su mínimo. Se avisa a los gerentes.',
      },
      uncounted: {
        one: '1 producto sin contar no cambia.',
        other: '%{count} productos sin contar no cambian.',
      },
      message: 'No se puede deshacer.',
      confirm: 'Cerrar y registrar',
      done: 'Recuento cerrado y existencias actualizadas',
    },
  },
}
