import { defineArea } from '../defineArea';

export const models = defineArea(
  {
    model: 'House model',
    noModel: 'No model',
    new: 'New house model',
    none: 'No house models yet',
    noneHint:
      'Write the budget of each kind of house once, then apply it to its lots. Each lot keeps its own progress.',
    noLines: 'Import or add the items of one house. They reach every lot of this model.',
    noLots: 'This project has no lots yet. Add them on the Lots page.',
    perLot: 'Each lot',
    removeHint: 'Its items are removed too. A model that some lot uses cannot be removed.',
    apply: 'Apply to lots',
    unapplied: 'No lot has this model yet, so its items are not in the budget. Choose Apply to lots.',
    lotsOf: 'Lots of %{name}',
    gaining: { one: '1 lot gets this model.', other: '%{count} lots get this model.' },
    replaced: { one: '1 of them leaves another model.', other: '%{count} of them leave another model.' },
    losing: { one: '1 lot loses it.', other: '%{count} lots lose it.' },
  },
  {
    model: 'Modelo de vivienda',
    noModel: 'Sin modelo',
    new: 'Nuevo modelo',
    none: 'Aún no hay modelos de vivienda',
    noneHint:
      'Escribe una vez el presupuesto de cada tipo de vivienda y aplícalo a sus lotes. Cada lote lleva su propio avance.',
    noLines: 'Importa o agrega las partidas de una vivienda. Llegarán a todos los lotes de este modelo.',
    noLots: 'Esta obra aún no tiene lotes. Agrégalos en la página Lotes.',
    perLot: 'Por lote',
    removeHint: 'Sus partidas también se eliminan. No se puede eliminar un modelo que algún lote use.',
    apply: 'Aplicar a lotes',
    unapplied:
      'Ningún lote tiene aún este modelo, así que sus partidas no están en el presupuesto. Elige Aplicar a lotes.',
    lotsOf: 'Lotes de %{name}',
    gaining: { one: '1 lote recibe este modelo.', other: '%{count} lotes reciben este modelo.' },
    replaced: { one: '1 de ellos deja otro modelo.', other: '%{count} de ellos dejan otro modelo.' },
    losing: { one: '1 lote lo pierde.', other: '%{count} lotes lo pierden.' },
  },
);
