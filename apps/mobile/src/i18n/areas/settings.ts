const en = {
  title: 'Settings',
  language: 'Language',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordRule: 'At least %{min} characters.',
  savePassword: 'Save password',
  passwordChanged: 'Password changed',
  storage: 'Storage used',
  noStorage: 'Downloaded projects will be listed here.',
  free: 'Free %{size}',
  freeHint: 'Deletes your photos that are already on the server. You can still view them with a connection.',
  freed: 'Space freed',
  removeNamed: 'Remove the download of %{name}',
  removeTitle: 'Remove this download?',
  removeMessage:
    '%{name} will not be available offline until you download it again. Unsent sessions are kept.',
  remove: 'Remove',
  version: 'Version %{version}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your downloaded projects will be removed from this phone. You will need a connection to sign in again.',
  unsentTitle: { one: '%{count} session has not been sent', other: '%{count} sessions have not been sent' },
  unsentMessage: 'Signing out deletes unsent progress and photos for good. Send them first to keep them.',
  deleteAndSignOut: 'Delete and sign out',
};

const es: typeof en = {
  title: 'Ajustes',
  language: 'Idioma',
  changePassword: 'Cambiar contraseña',
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  passwordRule: 'Al menos %{min} caracteres.',
  savePassword: 'Guardar contraseña',
  passwordChanged: 'Contraseña cambiada',
  storage: 'Espacio usado',
  noStorage: 'Aquí aparecerán las obras descargadas.',
  free: 'Liberar %{size}',
  freeHint: 'Borra tus fotos que ya están en el servidor. Podrás verlas cuando tengas conexión.',
  freed: 'Espacio liberado',
  removeNamed: 'Eliminar la descarga de %{name}',
  removeTitle: '¿Eliminar esta descarga?',
  removeMessage:
    '%{name} no estará disponible sin conexión hasta que la descargues de nuevo. Las sesiones sin enviar se conservan.',
  remove: 'Eliminar',
  version: 'Versión %{version}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Tus obras descargadas se quitarán de este teléfono. Necesitarás conexión para volver a entrar.',
  unsentTitle: { one: 'Hay %{count} sesión sin enviar', other: 'Hay %{count} sesiones sin enviar' },
  unsentMessage:
    'Al cerrar sesión, los avances y fotos sin enviar se borran para siempre. Envíalos antes para conservarlos.',
  deleteAndSignOut: 'Borrar y salir',
};

export const settings = { en, es };
