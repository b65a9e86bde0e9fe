import { withOwnConnection } from '../jobs/ownConnection';
import { reportFile } from './reportFile';
import { trailFile } from './trailFile';

export const reportJob = withOwnConnection(reportFile);
export const trailJob = withOwnConnection(trailFile);
