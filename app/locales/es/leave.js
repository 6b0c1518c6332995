export default {
  panes: {
    leave: 'Ausencias',
  },
  dateField: {
    choose: 'Elija una fecha',
  },
  leave: {
    title: 'Aviso de ausencia',
    write: 'Nuevo aviso',
    received: {
      name: 'Recibidos',
      emptyMessage:
        'Cuando alguien de su equipo vaya a ausentarse, su aviso aparecerá aquí.',
    },
    sent: {
      name: 'Enviados',
      emptyMessage:
        'Avise a su supervisor de los días que faltará y vea aquí cuándo lo ha leído.',
    },
    emptyTitle: 'No hay avisos de ausencia',
    to: 'Para %{name}',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    days: {
      one: '1 día',
      other: '%{count} días',
    },
    away: 'Ausencia de %{days}',
    message: 'Mensaje',
    placeholder: '¿Qué debe saber su supervisor?',
    send: 'Enviar aviso',
    saved: 'Aviso guardado',
    noSupervisorHelp: 'Pida al departamento de informática que le asigne uno.',
    unread: 'Sin leer',
    notReadYet: 'Aún sin leer',
    read: 'Leído',
    markRead: 'Marcar como leído',
  },
}
