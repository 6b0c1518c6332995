export default {
  errors: {
    press_changed: 'Otro usuario modificó la prensa',
    press_retired: '%{press} está dada de baja.',
    press_not_empty: 'Saque la vejiga de %{press} antes de darla de baja.',
    unknown_press: 'Esta prensa no está registrada.',
    unknown_bladder: 'Esta vejiga no está registrada.',
    no_bladder_to_remove: '%{press} no tiene vejiga que retirar.',
    press_occupied:
      '%{press} ya tiene una vejiga. Devuélvala al almacén o deséchela.',
    bladder_scrapped: '%{bladder} se desechó y no se puede instalar.',
    bladder_in_use: '%{bladder} ya está instalada en una prensa.',
    bladder_worn:
      '%{bladder} llegó a su límite de ciclos y no se puede instalar.',
    running_needs_bladder:
      '%{press} no puede funcionar sin vejiga. Instale una o elija otro estado.',
    reason_required: 'Indique por qué está parada la prensa.',
    changed_too_early:
      'Es anterior al último cambio registrado de esta prensa o vejiga.',
  },
  pressStatuses: {
    running: 'En marcha',
    idle: 'En espera',
    down: 'Averiada',
    bladder_change: 'Cambio de vejiga',
    maintenance: 'Mantenimiento',
  },
  bladderStates: {
    stock: 'En almacén',
    installed: 'Instalada',
    scrapped: 'Desechada',
  },
  reasons: {
    bladder_leak: 'Fuga en la vejiga',
    steam_leak: 'Fuga de vapor',
    low_platen_temperature: 'Plato a baja temperatura',
    stuck_steam_trap: 'Purgador atascado',
    vacuum_fault: 'Fallo de vacío',
    loader_jam: 'Cargador atascado',
    hydraulic_leak: 'Fuga hidráulica',
    life_reached: 'Fin de vida',
    pinhole_leak: 'Poro',
    deformed: 'Deformada',
    burst: 'Reventón',
    crease: 'Pliegue',
    clamp_tear: 'Desgarro en el aro',
  },
}
