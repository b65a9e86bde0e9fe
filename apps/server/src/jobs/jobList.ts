/** Work too heavy for the server's own thread. Each is one async function of one plain-data argument. */
export const JOBS = {
  previewBudgetFile: async () => (await import('../budgetFiles/previewJobs')).previewBudgetFile,
  previewLotFile: async () => (await import('../budgetFiles/previewJobs')).previewLotFile,
  compareBudget: async () => (await import('../budgetFiles/revision/importJobs')).compareBudget,
  importBudget: async () => (await import('../budgetFiles/revision/importJobs')).importBudget,
  exportBudget: async () => (await import('../budgetFiles/exportBudget')).exportBudget,
  report: async () => (await import('../reports/reportJobs')).reportJob,
  trail: async () => (await import('../reports/reportJobs')).trailJob,
} satisfies Record<string, () => Promise<(input: never) => unknown>>;

export type JobName = keyof typeof JOBS;
type JobFunction<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;
export type JobInput<Name extends JobName> = Parameters<JobFunction<Name>>[0];
export type JobOutput<Name extends JobName> = Awaited<ReturnType<JobFunction<Name>>>;
