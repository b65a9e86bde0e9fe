import { peopleHandlers } from './accounts/peopleHandlers';
import { signInHandlers } from './accounts/signInHandlers';
import { importHandlers } from './budgetFiles/importHandlers';
import { budgetHandlers } from './budgets/budgetHandlers';
import { modelHandlers } from './budgets/modelHandlers';
import { bundleHandlers } from './bundles/bundleHandlers';
import type { Handlers } from './http/handler';
import { serviceHandlers } from './http/serviceHandlers';
import { photoHandlers } from './photos/photoHandlers';
import { projectHandlers } from './projects/projectHandlers';
import { reportHandlers } from './reports/reportHandlers';
import { reviewHandlers } from './reviews/reviewHandlers';
import { sessionHandlers } from './sessions/sessionHandlers';

/** A route of the contract with no handler here does not compile. */
export const handlers: Handlers = {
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
};
