import { defineArea } from '../defineArea';

export const account = defineArea(
  {
    signIn: 'Sign in',
    email: 'Email',
    name: 'Name',
    password: 'Password',
    showPassword: 'Show or hide the password',
    passwordHint: 'At least %{count} characters.',
    forgotten: 'Forgot your password? An admin can give you a link to set a new one.',
    link: {
      title: { setup: 'Set up this server', invite: 'Welcome', reset: 'Set a new password' },
      hint: {
        setup: 'Create the first account. It will be an admin, able to add projects and people.',
        invite: 'Choose a password for %{email}. It works here and in the phone app.',
        reset: 'Choose a new password for %{email}.',
      },
      submit: 'Save and sign in',
      unusable: 'This link does not work',
    },
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    changeHint: 'Your other devices will ask you to sign in again. Unsent work stays on your phone.',
    passwordChanged: 'Password changed',
    languageHint: "Money and dates follow your browser's region.",
  },
  {
    signIn: 'Iniciar sesión',
    email: 'Correo',
    name: 'Nombre',
    password: 'Contraseña',
    showPassword: 'Mostrar u ocultar la contraseña',
    passwordHint: 'Al menos %{count} caracteres.',
    forgotten: '¿Olvidaste tu contraseña? Un administrador puede darte un enlace para crear otra.',
    link: {
      title: {
        setup: 'Configura este servidor',
        invite: 'Te damos la bienvenida',
        reset: 'Crea una contraseña nueva',
      },
      hint: {
        setup: 'Crea la primera cuenta. Será de administrador y podrá agregar obras y personas.',
        invite: 'Elige una contraseña para %{email}. Sirve aquí y en la app del teléfono.',
        reset: 'Elige una contraseña nueva para %{email}.',
      },
      submit: 'Guardar y entrar',
      unusable: 'Este enlace no funciona',
    },
    changePassword: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Contraseña nueva',
    changeHint:
      'Tus otros dispositivos te pedirán iniciar sesión de nuevo. Lo no enviado sigue en tu teléfono.',
    passwordChanged: 'Contraseña cambiada',
    languageHint: 'Los importes y las fechas siguen la región de tu navegador.',
  },
);
