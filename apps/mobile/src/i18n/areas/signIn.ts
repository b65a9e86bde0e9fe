const en = {
  title: 'Construction Progress',
  tagline: 'Record it on site. Send it when you have signal.',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  emailMissing: 'Enter your email.',
  passwordMissing: 'Enter your password.',
  forgotten: 'Forgot your password? Your administrator can give you a link to set a new one.',
  server: 'Server address',
  serverIs: 'Server: %{server}',
  changeServer: 'Change',
  changeServerLabel: 'Change server',
  serverHint: 'The address where your office opens the web platform.',
  serverInvalid: 'Enter an address such as progress.example.com.',
  serverNeedsHttps: 'The address must start with https://.',
  noServer: 'No server answered at this address. Check the address and your connection.',
  reason: {
    passwordNeeded: 'Sign in again to carry on. Your work is still on this phone.',
    newerDatabase:
      'Your work was saved by a newer version of the app. Update the app to open it; nothing has been changed.',
    storageUnavailable:
      'Your work on this phone could not be opened. Free some space and reopen the app; nothing has been deleted.',
  },
};

const es: typeof en = {
  title: 'Avance de Obra',
  tagline: 'Regístralo en la obra. Envíalo cuando haya señal.',
  email: 'Correo',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  submit: 'Iniciar sesión',
  emailMissing: 'Escribe tu correo.',
  passwordMissing: 'Escribe tu contraseña.',
  forgotten: '¿Olvidaste tu contraseña? Tu administrador puede darte un enlace para crear otra.',
  server: 'Dirección del servidor',
  serverIs: 'Servidor: %{server}',
  changeServer: 'Cambiar',
  changeServerLabel: 'Cambiar servidor',
  serverHint: 'La dirección donde tu oficina abre la plataforma web.',
  serverInvalid: 'Escribe una dirección como avance.ejemplo.com.',
  serverNeedsHttps: 'La dirección debe empezar con https://.',
  noServer: 'Ningún servidor respondió en esta dirección. Revisa la dirección y tu conexión.',
  reason: {
    passwordNeeded: 'Inicia sesión de nuevo para continuar. Tu trabajo sigue en este teléfono.',
    newerDatabase:
      'Tu trabajo se guardó con una versión más nueva de la app. Actualízala para abrirlo; no se modificó nada.',
    storageUnavailable:
      'No se pudo abrir tu trabajo en este teléfono. Libera espacio y vuelve a abrir la app; no se borró nada.',
  },
};

export const signIn = { en, es };
