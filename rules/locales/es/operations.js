export default {
  errors: {
    database_unavailable:
      'El servidor de la planta no puede acceder a su base de datos. Inténtelo de nuevo en un momento.',
    storage_full:
      'El disco del servidor de la planta está lleno y esto no se ha guardado. Avise al departamento de informática.',
  },
}
