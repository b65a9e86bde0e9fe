import { importHandlers } from './budgetFiles/importHandlers';
import { budgetHandlers } from './budgets/budgetHandlers';
import { modelHandlers } from './budgets/modelHandlers';
import { projectHandlers } from './projects/projectHandlers';
import { bundleHandlers } from './bundles/bundleHandlers';
import { photoHandlers } from './photos/photoHandlers';
import { reportHandlers } from './reports/reportHandlers';
import { reviewHandlers } from './reviews/reviewHandlers';
import { sessionHandlers } from './sessions/sessionHandlers';
import { peopleHandlers } from './accounts/peopleHandlers';
import { signInHandlers } from './accounts/signInHandlers';
import type { Handlers } from './http/handler';
import { serviceHandlers } from './http/serviceHandlers';

export const handlers = {
  ...serviceHandlers,
  ...signInHandlers,
  ...peopleHandlers,
  ...projectHandlers,
  ...budgetHandlers,
  ...modelHandlers,
  ...importHandlers,
  ...bundleHandlers,
  ...photoHandlers,
  ...sessionHandlers,
  ...reviewHandlers,
  ...reportHandlers,
} satisfies Partial<Handlers>;
