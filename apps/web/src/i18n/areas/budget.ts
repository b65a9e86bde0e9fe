import { defineArea } from '../defineArea';

export const budget = defineArea(
  {
    items: 'Items',
    totals: 'Totals',
    search: 'Search items',
    everyChapter: 'All chapters',
    none: 'No budget yet',
    noneHint: 'Import the spreadsheet or BC3 file that you already have, or add items one at a time.',
    noneHousing:
      'Budget each house once under House models. Add or import streets and services here, as General works.',
    noneMember: 'It will appear here once an admin adds it.',
    import: 'Import',
    add: 'Add item',
    added: 'Item added',
    edit: 'Edit item',
    mode: 'Progress is measured as',
    modeHint: {
      units: 'The quantity done, such as 12 m² of 80.',
      percent: 'From 0 to 100, for a lump sum.',
      binary: 'Paid in full when it is done.',
    },
    locked: 'It has approved progress, so its mode, unit and property stay as they are.',
    ofModel: 'This item belongs to a house model. The change reaches every lot of that model.',
    effect: { one: 'Effect on 1 item', other: 'Effect on %{count} items' },
    adjustment: "The difference enters the ledger today, so earlier periods' executed figures do not move.",
    selectNamed: 'Select %{name}',
    selectPage: 'Select this page',
    selectEvery: 'Select every page',
    selected: { one: '1 line selected', other: '%{count} lines selected' },
    changeMode: 'Change mode',
    changeModeHint:
      "Amounts stay the same. An item that leaves Units loses its quantity and unit. A house model's item changes on every lot.",
  },
  {
    items: 'Partidas',
    totals: 'Totales',
    search: 'Buscar partidas',
    everyChapter: 'Todos los capítulos',
    none: 'Aún no hay presupuesto',
    noneHint: 'Importa la hoja de cálculo o el BC3 que ya tienes, o agrega las partidas una a una.',
    noneHousing:
      'Presupuesta cada vivienda una sola vez en Modelos. Agrega o importa aquí las calles y los servicios, como obras generales.',
    noneMember: 'Aparecerá aquí cuando un administrador lo agregue.',
    import: 'Importar',
    add: 'Agregar partida',
    added: 'Partida agregada',
    edit: 'Editar partida',
    mode: 'Cómo se mide el avance',
    modeHint: {
      units: 'La cantidad ejecutada, como 12 m² de 80.',
      percent: 'De 0 a 100, para una partida alzada.',
      binary: 'Se paga completa al terminarla.',
    },
    locked: 'Tiene avance aprobado, así que su modo, unidad y propiedad no cambian.',
    ofModel: 'Esta partida es de un modelo de vivienda. El cambio llega a todos los lotes de ese modelo.',
    effect: { one: 'Efecto en 1 partida', other: 'Efecto en %{count} partidas' },
    adjustment:
      'La diferencia se registra con fecha de hoy, así que lo ejecutado en periodos anteriores no cambia.',
    selectNamed: 'Seleccionar %{name}',
    selectPage: 'Seleccionar esta página',
    selectEvery: 'Seleccionar todas las páginas',
    selected: { one: '1 partida seleccionada', other: '%{count} partidas seleccionadas' },
    changeMode: 'Cambiar modo',
    changeModeHint:
      'Los importes no cambian. Una partida que deja de medirse por unidades pierde su cantidad y su unidad. La de un modelo cambia en todos sus lotes.',
  },
);
