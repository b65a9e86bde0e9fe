import { defineArea } from '../defineArea';

export const ledger = defineArea(
  {
    executedBudget: 'Executed budget',
    chart: 'Executed amount over time',
    toDate: 'Executed to date',
    title: 'Ledger',
    hint: 'Every change to executed money, newest first. Times are in %{zone}.',
    exportTrail: 'Export audit trail',
    movement: 'Movement',
    recorded: 'Recorded',
    session: 'Session',
    sessionOf: 'Session by %{name}',
    kind: {
      approval: 'Approval',
      reversal: 'Reversal',
      reallocation: 'Recalculated',
      adjustment: 'Budget change',
    },
    empty: 'Nothing executed',
    emptyHint: 'Each approved entry adds a row here with the amount that it executed.',
  },
  {
    executedBudget: 'Presupuesto ejecutado',
    chart: 'Importe ejecutado a lo largo del tiempo',
    toDate: 'Ejecutado acumulado',
    title: 'Movimientos',
    hint: 'Cada cambio en el importe ejecutado, del más reciente al más antiguo. Hora de %{zone}.',
    exportTrail: 'Exportar trazabilidad',
    movement: 'Movimiento',
    recorded: 'Registrado',
    session: 'Sesión',
    sessionOf: 'Sesión de %{name}',
    kind: {
      approval: 'Aprobación',
      reversal: 'Reversión',
      reallocation: 'Recálculo',
      adjustment: 'Ajuste de presupuesto',
    },
    empty: 'Nada ejecutado',
    emptyHint: 'Cada avance aprobado agrega aquí una fila con el importe que ejecutó.',
  },
);
