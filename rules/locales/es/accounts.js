export default {
  errors: {
    sign_in_failed:
      'Correo o contraseña incorrectos. Si aún no tiene cuenta, contacte con el departamento de informática.',
    sign_in_needed: 'Su sesión ha terminado. Vuelva a iniciarla.',
    not_registered:
      'Cuenta no registrada; contacte con el departamento de informática',
    password_change_required: 'Primero elija su propia contraseña.',
    wrong_password: 'Esa no es su contraseña actual.',
    same_password: 'Elija una contraseña distinta de la actual.',
    code_invalid: 'Este enlace ha caducado o ya se usó.',
    email_taken: 'Otro usuario tiene este correo.',
    employee_no_taken: 'Otro usuario tiene este número de empleado.',
    not_a_supervisor: 'Elija un supervisor o gerente activo.',
    own_supervisor: 'Nadie puede ser su propio supervisor.',
    last_admin: 'Es el último administrador activo. Registre antes a otro.',
    mail_not_set:
      'No hay servidor de correo, así que no se puede enviar la invitación. Asigne una contraseña inicial.',
    user_inactive: 'Este usuario está desactivado.',
  },
  roles: {
    technician: 'Técnico',
    employee: 'Empleado',
    supervisor: 'Supervisor',
    manager: 'Gerente',
    executive: 'Directivo',
    admin: 'Administrador',
  },
  accountMail: {
    invitation: {
      subject: 'Su cuenta de Treadshift',
      text: 'Hola, %{name}:\n\nEl departamento de informática le ha registrado en Treadshift. Elija su contraseña con este enlace. Sirve una sola vez, durante 7 días.\n\n%{link}\n',
    },
    reset: {
      subject: 'Restablezca su contraseña de Treadshift',
      text: 'Hola, %{name}:\n\nElija una contraseña nueva con este enlace. Sirve una sola vez, durante una hora. Si no lo pidió usted, ignore este mensaje.\n\n%{link}\n',
    },
  },
}
