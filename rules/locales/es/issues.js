export default {
  errors: {
    note_required: 'Escriba una nota para quien la notificó.',
    acknowledge_first: 'Confirme esta incidencia antes de resolverla.',
    already_acknowledged: 'Alguien ya confirmó esta incidencia.',
    issue_closed: 'Esta incidencia ya se resolvió o se rechazó.',
    unknown_photo: 'Usted no subió esta foto, o ya está en otra incidencia.',
    too_many_photos: 'Una incidencia admite como máximo %{limit} fotos.',
    not_a_photo: 'Este archivo no es una imagen JPEG, PNG o WebP completa.',
  },
  issueCategories: {
    bladder: 'Vejiga',
    mould: 'Molde',
    press: 'Prensa',
    quality: 'Calidad',
    safety: 'Seguridad',
    other: 'Otra',
  },
  severities: {
    low: 'Baja',
    medium: 'Media',
    high: 'Alta',
    critical: 'Crítica',
  },
  issueStatuses: {
    open: 'Abierta',
    acknowledged: 'Confirmada',
    resolved: 'Resuelta',
    rejected: 'Rechazada',
  },
}
