import type { Project } from '@progress/api';

type Totals = Pick<Project, 'currency' | 'totalBudget' | 'executedAmount'>;

/** Amounts in different currencies are never added. */
export function totalsByCurrency(projects: readonly Totals[]): (Totals & { count: number })[] {
  return [...new Set(projects.map((project) => project.currency))].sort().map((currency) => {
    const group = projects.filter((project) => project.currency === currency);
    const sum = (field: 'totalBudget' | 'executedAmount') =>
      group.reduce((total, project) => total + project[field], 0);
    return {
      currency,
      count: group.length,
      totalBudget: sum('totalBudget'),
      executedAmount: sum('executedAmount'),
    };
  });
}
