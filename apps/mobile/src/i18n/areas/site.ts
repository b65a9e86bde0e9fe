const en = {
  drawing: 'Drawing of the site and the area where capture is allowed',
  map: 'Map of the site and the area where capture is allowed',
  north: 'N',
};

const es: typeof en = {
  drawing: 'Croquis de la obra y del área donde se permite capturar',
  map: 'Mapa de la obra y del área donde se permite capturar',
  north: 'N',
};

export const site = { en, es };
