import accounts from '#rules/locales/es/accounts.js'
import common from '#rules/locales/es/common.js'

const staffPages = {
  fields: { email: 'Correo del trabajo' },
  access: {
    reveal: 'Mostrar lo escrito',
    newPassword: 'Contraseña nueva',
    savePassword: 'Guardar contraseña',
    backToSignIn: 'Volver al inicio de sesión',
    askAgain: 'Pedir un enlace nuevo',
    welcome: {
      title: 'Le damos la bienvenida',
      intro: 'Elija la contraseña con la que iniciará sesión.',
    },
    reset: {
      title: 'Elija una contraseña nueva',
      intro: 'Se cerrará su sesión en todos los dispositivos.',
    },
    done: {
      title: 'Contraseña guardada',
      intro: 'Inicie sesión con su correo del trabajo y esta contraseña.',
      app: 'Abrir la aplicación',
      office: 'Administradores: abrir la administración web',
    },
    forgot: {
      title: 'Contraseña olvidada',
      intro: 'Le enviaremos un enlace para elegir una contraseña nueva.',
      submit: 'Enviar el enlace',
      sent: 'Si ese correo está registrado, el enlace va en camino. Sirve durante una hora.',
      noMail:
        'Esta planta no envía correo. Pida una nueva contraseña inicial al departamento de informática.',
    },
  },
}

export default [common, accounts, staffPages]
