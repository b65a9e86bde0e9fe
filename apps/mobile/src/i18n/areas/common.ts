const en = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  clearSearch: 'Clear search',
  unreadable: 'This could not be read from the phone',
  unreadableHint: 'Nothing has been deleted. Close the app and open it again.',
  step: 'Step %{step} of %{steps}',
  generalWorks: 'General works',
  done: 'Done',
  notDone: 'Not done',
  status: {
    draft: 'Draft',
    ready: 'Ready',
    sending: 'Sending',
    sent: 'Sent',
    approved: 'Approved',
    rejected: 'Rejected',
  },
  projectType: {
    housing: 'Housing development',
    remodel: 'Remodel',
    infrastructure: 'Infrastructure',
    other: 'Other',
  },
};

const es: typeof en = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  loading: 'Cargando',
  clearSearch: 'Borrar búsqueda',
  unreadable: 'No se pudo leer esto del teléfono',
  unreadableHint: 'No se borró nada. Cierra la app y vuelve a abrirla.',
  step: 'Paso %{step} de %{steps}',
  generalWorks: 'Obras generales',
  done: 'Terminada',
  notDone: 'Sin terminar',
  status: {
    draft: 'Borrador',
    ready: 'Lista',
    sending: 'Enviando',
    sent: 'Enviada',
    approved: 'Aprobada',
    rejected: 'Rechazada',
  },
  projectType: {
    housing: 'Desarrollo de vivienda',
    remodel: 'Remodelación',
    infrastructure: 'Infraestructura',
    other: 'Otra',
  },
};

export const common = { en, es };
