const en = {
  tab: { lot: 'Lots', section: 'Sections', property: 'Properties' },
  search: { lot: 'Search lots', section: 'Search sections', property: 'Search properties' },
  filter: {
    all: 'All',
    notStarted: 'Not started',
    inProgress: 'In progress',
    stalled: 'Stalled',
    complete: 'Complete',
  },
  block: 'Block %{block}',
  blocks: 'Blocks',
  allBlocks: 'All blocks',
  noBlock: 'No block',
  showGrid: 'Show as a grid',
  showList: 'Show as a list',
  generalHint: 'Shared by the whole project',
  noMatch: 'Nothing matches',
  noMatchHint: 'Try another code, or clear the filters.',
  clearFilters: 'Clear filters',
};

const es: typeof en = {
  tab: { lot: 'Lotes', section: 'Tramos', property: 'Propiedades' },
  search: { lot: 'Buscar lotes', section: 'Buscar tramos', property: 'Buscar propiedades' },
  filter: {
    all: 'Todo',
    notStarted: 'Sin iniciar',
    inProgress: 'En curso',
    stalled: 'Sin movimiento',
    complete: 'Al 100 %',
  },
  block: 'Manzana %{block}',
  blocks: 'Manzanas',
  allBlocks: 'Todas las manzanas',
  noBlock: 'Sin manzana',
  showGrid: 'Ver en cuadrícula',
  showList: 'Ver en lista',
  generalHint: 'Comunes a toda la obra',
  noMatch: 'Sin resultados',
  noMatchHint: 'Prueba con otro código o quita los filtros.',
  clearFilters: 'Quitar filtros',
};

export const properties = { en, es };
