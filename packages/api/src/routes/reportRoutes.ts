import { z } from 'zod';
import { pageOf } from '../schemas/common';
import * as schema from '../schemas/reports';
import { timelinePhoto } from '../schemas/sessions';
import { defineRoutes } from './routeSpec';

const see = { project: 'seeApproved' } as const;

export const reportRoutes = defineRoutes({
  listLedger: {
    method: 'GET',
    path: '/projects/:projectId/ledger',
    summary: 'Every change to executed money, newest first',
    access: see,
    query: schema.ledgerQuery,
    reply: pageOf(schema.ledgerRow),
  },
  listExecutedDays: {
    method: 'GET',
    path: '/projects/:projectId/executed',
    summary: 'Executed amount by day',
    access: see,
    query: schema.executedQuery,
    reply: z.array(schema.executedDay),
  },
  getReport: {
    method: 'GET',
    path: '/projects/:projectId/report',
    summary: 'The period report, as JSON or .xlsx',
    access: see,
    query: schema.reportQuery,
    reply: schema.periodReport,
  },
  exportTrail: {
    method: 'GET',
    path: '/projects/:projectId/trail',
    summary: 'Who captured and approved each figure, where and when, with photo hashes, as .xlsx',
    access: { project: 'seeAllSessions' },
    query: schema.trailQuery,
    reply: 'file',
  },
  listTimeline: {
    method: 'GET',
    path: '/projects/:projectId/photos',
    summary: 'Approved photos, newest first',
    access: see,
    query: schema.timelineQuery,
    reply: pageOf(timelinePhoto),
  },
});
