export default {
  errors: {
    escalation_order:
      'No se puede avisar a los directivos antes que a los gerentes.',
    off_shift_needs_end: 'Elija cuándo vuelve.',
    off_shift_too_long: 'Elija un momento dentro de los próximos %{days} días.',
    mail_server_missing: 'No hay un servidor de correo configurado.',
    mail_not_sent: 'El servidor de correo no lo aceptó: %{reason}',
    mail_given_up:
      'Se desistió de enviar este correo y su texto ya no se conserva.',
  },
  alertText: {
    issueOfSeverity: {
      low: 'Incidencia leve',
      medium: 'Nueva incidencia',
      high: 'Incidencia grave',
      critical: 'Incidencia crítica',
    },
    issueNew: '%{issue} notificada',
    issueNewOnPress: '%{issue} en %{pressCode}',
    escalated: 'Escalada: incidencia crítica',
    escalatedOnPress: 'Escalada: incidencia crítica en %{pressCode}',
    escalatedBody: 'Sin confirmar tras %{minutes} min. %{excerpt}',
    acknowledged: 'Su incidencia fue confirmada',
    acknowledgedOnPress: 'Su incidencia en %{pressCode} fue confirmada',
    resolved: 'Su incidencia fue resuelta',
    resolvedOnPress: 'Su incidencia en %{pressCode} fue resuelta',
    rejected: 'Su incidencia fue rechazada',
    rejectedOnPress: 'Su incidencia en %{pressCode} fue rechazada',
    down: '%{pressCode} está averiada',
    maintenance: '%{pressCode} está en mantenimiento',
    bladder: {
      due: '%{bladderCode} está casi gastada',
      over: '%{bladderCode} llegó a su límite',
      body: '%{pressCode} · %{cureCount} de %{cureLimit} ciclos',
    },
    lowStock: {
      title: 'Existencias bajas: %{productName}',
      body: '%{qty} %{unit} en %{locationName}, mínimo %{minLevel}',
    },
    countSubmitted: {
      title: 'Recuento entregado',
      body: '%{locationName} · contados: %{lines}, con diferencia: %{differing}',
    },
    leaveMessage: 'Aviso de ausencia de %{senderName}',
  },
  alertMail: {
    issues: 'Nadie ha confirmado esta incidencia de %{reporterName}. Ábrala:',
    presses: 'La prensa sigue averiada y nadie ha leído su alerta. Ábrala:',
  },
  testMail: {
    subject: 'Correo de prueba de Treadshift',
    text: 'El correo del servidor de su planta le llega bien.',
  },
}
