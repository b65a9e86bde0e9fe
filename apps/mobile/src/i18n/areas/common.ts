const en = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  clearSearch: 'Clear search',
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
  projectType: { housing: 'Housing', remodel: 'Remodel', infrastructure: 'Infrastructure', other: 'Other' },
};

const es: typeof en = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  loading: 'Cargando',
  clearSearch: 'Borrar búsqueda',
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
    housing: 'Vivienda',
    remodel: 'Remodelación',
    infrastructure: 'Infraestructura',
    other: 'Otro',
  },
};

export const common = { en, es };
