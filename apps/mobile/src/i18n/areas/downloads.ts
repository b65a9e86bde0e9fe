const en = {
  title: 'Download projects',
  subtitle: 'Assigned to you',
  role: {
    capturer: 'Capturer',
    viewer: 'Viewer',
  },
  size: 'about\u00a0%{size}',
  downloadNamed: 'Download %{name}',
  open: 'Open',
  openNamed: 'Open %{name}',
  cancelNamed: 'Cancel downloading %{name}',
  downloaded: 'Downloaded',
  step: {
    receiving: 'Downloading…',
    latestPhotos: 'Getting the latest photos…',
    storing: 'Saving on this phone…',
    photos: 'Getting older photos…',
  },
  photosLeft: 'The project and its latest photos are ready. Older photos come with the next sync.',
  cap: 'A download includes the latest approved photos, up to about %{size} a project.',
  none: 'No projects assigned to you',
  noneHint: 'Ask your administrator to add you to a project, then check again.',
  checkAgain: 'Check again',
  failed: 'The list could not be loaded',
};

const es: typeof en = {
  title: 'Descargar obras',
  subtitle: 'Asignadas a ti',
  role: {
    capturer: 'Capturista',
    viewer: 'Observador',
  },
  size: 'aprox.\u00a0%{size}',
  downloadNamed: 'Descargar %{name}',
  open: 'Abrir',
  openNamed: 'Abrir %{name}',
  cancelNamed: 'Cancelar la descarga de %{name}',
  downloaded: 'Descargada',
  step: {
    receiving: 'Descargando…',
    latestPhotos: 'Descargando las últimas fotos…',
    storing: 'Guardando en el teléfono…',
    photos: 'Descargando fotos anteriores…',
  },
  photosLeft:
    'La obra y sus últimas fotos están listas. Las anteriores llegarán en la próxima sincronización.',
  cap: 'Cada descarga incluye las últimas fotos aprobadas, hasta unos %{size} por obra.',
  none: 'No tienes obras asignadas',
  noneHint: 'Pide a tu administrador que te agregue a una obra y vuelve a consultar.',
  checkAgain: 'Volver a consultar',
  failed: 'No se pudo cargar la lista',
};

export const downloads = { en, es };
