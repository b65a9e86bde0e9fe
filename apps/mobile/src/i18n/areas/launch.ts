const en = {
  otherTab: {
    title: 'Already open in another tab',
    message: 'Your work is kept by one tab at a time. Close the other tab and the app will carry on here.',
  },
  insecurePage: {
    title: 'This address is not secure',
    message:
      'Browsers allow location and offline storage only over HTTPS. Open the app at its https:// address.',
  },
  failed: {
    title: 'The app could not start',
    message: 'Nothing has been deleted. Check that the device has free space, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Everything you recorded is saved on this device. Try again to carry on.',
  },
};

const es: typeof en = {
  otherTab: {
    title: 'Ya está abierta en otra pestaña',
    message: 'Solo una pestaña a la vez guarda tu trabajo. Cierra la otra y la app continuará aquí.',
  },
  insecurePage: {
    title: 'Esta dirección no es segura',
    message:
      'El navegador solo permite usar la ubicación y guardar sin conexión con HTTPS. Abre la app en su dirección https://.',
  },
  failed: {
    title: 'La app no pudo iniciar',
    message: 'No se borró nada. Revisa que el dispositivo tenga espacio libre y vuelve a intentarlo.',
  },
  crashed: {
    title: 'Algo salió mal',
    message: 'Todo lo que registraste está guardado en este dispositivo. Reintenta para continuar.',
  },
};

export const launch = { en, es };
