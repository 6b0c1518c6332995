export default {
  errors: {
    bad_request: 'No se pudo leer la solicitud.',
    forbidden: 'Su rol no permite hacer esto.',
    not_found: 'Este registro no existe o usted no puede verlo.',
    too_large: 'Es demasiado grande. El límite es %{limit}.',
    too_deep: 'La solicitud tiene más de %{limit} niveles de anidación.',
    list_too_long:
      'Una lista de la solicitud es demasiado larga. Envíela por partes.',
    too_many_values:
      'La solicitud contiene más de %{limit} valores. Envíela por partes.',
    too_many_requests:
      'Demasiados intentos. Espere unos minutos e inténtelo de nuevo.',
    too_many_streams:
      'Esta cuenta ya tiene %{limit} conexiones activas. Cierre algunas.',
    server_error:
      'El servidor de la planta tuvo un problema. Inténtelo de nuevo.',
    connection_needed: 'Se necesita conexión',
    no_server_there:
      'Ahí no responde ningún servidor de Treadshift. Revise la dirección, el wifi y que este teléfono confíe en el certificado de la planta.',
    photo_lost: 'Una foto ya no está en este teléfono.',
    not_an_address:
      'Escriba una dirección, como treadshift.plant.example:8443.',
    https_required:
      'La dirección debe empezar por https://, para que los datos viajen cifrados.',
    invalid: 'Hay campos que corregir.',
    required: 'Este dato es obligatorio.',
    too_short: 'Use al menos %{limit} caracteres.',
    too_long: 'Use como máximo %{limit} caracteres.',
    too_few: 'Indique al menos %{limit}.',
    too_many: 'Indique como máximo %{limit}.',
    too_low: 'Debe ser %{limit} o más.',
    too_high: 'Debe ser %{limit} o menos.',
    too_early: 'Esta hora es anterior al año 2000. Revise el reloj.',
    not_a_choice: 'Debe ser uno de estos: %{choices}.',
    not_whole: 'Debe ser un número entero.',
    not_a_number: 'Debe ser un número.',
    not_valid: 'Este valor no es del tipo correcto.',
    not_an_id: 'Debe ser un UUID.',
    not_an_email: 'Escriba un correo, como nombre@plant.example.',
    not_a_date: 'Debe ser una fecha, escrita como AAAA-MM-DD.',
    not_a_time: 'Debe ser una hora con su zona, como 2027-01-31T14:05:00Z.',
    not_a_clock_time: 'Debe ser una hora, escrita como HH:MM.',
    not_a_time_zone: 'Debe ser una zona horaria, como Europe/Madrid.',
    bad_character: 'Contiene un carácter que no se puede guardar.',
    one_line: 'Debe ser una sola línea de texto.',
    bad_cursor: 'Debe ser el valor "next" de la página anterior.',
    code_taken: 'El código %{code} ya está en uso.',
  },
}
