export default {
  signIn: {
    tagline: 'Prensas, vejigas y existencias, a pie de planta',
    email: 'Correo del trabajo',
    password: 'Contraseña',
    submit: 'Iniciar sesión',
    forgot: '¿Olvidó su contraseña?',
  },
  forgot: {
    title: 'Contraseña olvidada',
    intro: 'Le enviaremos un enlace para elegir una contraseña nueva.',
    submit: 'Enviar el enlace',
    backToSignIn: 'Volver al inicio de sesión',
    sent: {
      title: 'Revise su correo',
      message:
        'Si %{email} está registrado, el enlace va en camino. Sirve durante una hora.',
    },
    noMail: {
      title: 'Contacte con el departamento de informática',
      message:
        'Esta planta no envía correo. Le darán una nueva contraseña inicial.',
    },
  },
  server: {
    title: 'Servidor',
    intro: 'El departamento de informática tiene la dirección y su código QR.',
    address: 'Dirección',
    scan: 'Escanear el código QR',
    submit: 'Conectar',
    saved: 'Conectado al servidor de la planta',
    unreachable:
      '%{address} no responde. Revise el wifi y la dirección del servidor.',
  },
  password: {
    first: {
      title: 'Su contraseña',
      intro: 'Cambie su contraseña inicial por una que solo usted conozca.',
      current: 'Contraseña inicial',
    },
    later: {
      title: 'Cambiar contraseña',
      intro: 'Se cerrará su sesión en los demás dispositivos.',
      current: 'Contraseña actual',
    },
    new: 'Contraseña nueva',
    submit: 'Guardar contraseña',
    changed: 'Contraseña cambiada',
  },
  lock: {
    title: 'Bloqueo de la aplicación',
    help: 'Pide su huella, cara o código tras 5 minutos fuera',
    installedOnly: 'Solo en la aplicación instalada',
    needsScreenLock:
      'Configure antes un bloqueo de pantalla en los ajustes del teléfono.',
    prompt: 'Desbloquear Treadshift',
    locked: 'Treadshift está bloqueado',
    howToUnlock: 'Use su huella, su cara o el código del teléfono.',
    unlock: 'Desbloquear',
    usePassword: 'Entrar con contraseña',
  },
  users: {
    search: 'Nombre, número o correo',
    readOnly:
      'Los usuarios se registran y se modifican en la web de administración: %{address}',
    noMatch: 'Nadie coincide',
    inactive: 'Desactivado',
  },
  me: {
    settings: 'Ajustes',
    language: 'Idioma',
    supervisor: 'Supervisor: %{name}',
    noSupervisor: 'Sin supervisor asignado',
    signOut: 'Cerrar sesión',
    unsentTitle: {
      one: 'Queda 1 elemento sin enviar',
      other: 'Quedan %{count} elementos sin enviar',
    },
    unsentMessage:
      'Lo no enviado se queda en este teléfono, oculto a los demás, hasta que usted vuelva a iniciar sesión en él.',
    staySignedIn: 'Mantener la sesión',
    signOutAnyway: 'Cerrar de todos modos',
  },
}
