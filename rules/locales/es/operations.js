export default {
  errors: {
    database_unavailable:
      'El servidor de la planta no puede acceder a su base de datos. Inténtelo de nuevo en un momento.',
    saving_paused:
      'Se ha aceptado, pero un fallo del servidor de la planta ha detenido el guardado. El resto se guardará en cuanto se corrija el fallo. Avise al departamento de informática.',
    still_saving:
      'Una importación o un recuento anterior aún se está guardando. Inténtelo de nuevo en un momento. Si continúa, avise al departamento de informática.',
    storage_full:
      'El disco del servidor de la planta está lleno y esto no se ha guardado. Avise al departamento de informática.',
  },
}
