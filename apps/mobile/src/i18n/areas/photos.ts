const en = {
  viewer: 'Photo viewer',
  position: 'Photo %{number} of %{total}',
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  unavailable: 'This photo is not on the phone. Connect to see it.',
  open: 'Photo of %{subject}',
  takenOn: 'Taken %{date}',
  approvedOn: 'Approved %{date}',
  latest: 'Latest photos',
  timeline: 'Photos',
  seeAll: 'See all',
  seeAllLabel: 'See all photos',
  none: 'No approved photos yet',
  noneHint: 'Photos appear here once the progress they show is approved.',
};

const es: typeof en = {
  viewer: 'Visor de fotos',
  position: 'Foto %{number} de %{total}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  remove: 'Quitar foto',
  unavailable: 'Esta foto no está en el teléfono. Conéctate para verla.',
  open: 'Foto de %{subject}',
  takenOn: 'Tomada el %{date}',
  approvedOn: 'Aprobado el %{date}',
  latest: 'Últimas fotos',
  timeline: 'Fotos',
  seeAll: 'Ver todas',
  seeAllLabel: 'Ver todas las fotos',
  none: 'Aún no hay fotos aprobadas',
  noneHint: 'Las fotos aparecen aquí cuando se aprueba su avance.',
};

export const photos = { en, es };
