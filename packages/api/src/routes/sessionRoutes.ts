import { LIMITS } from '@progress/domain';
import { z } from 'zod';
import { bundle, bundleQuery } from '../schemas/bundle';
import { id, pageOf } from '../schemas/common';
import * as schema from '../schemas/sessions';
import { defineRoutes, MEGABYTE } from './routeSpec';

export const sessionRoutes = defineRoutes({
  getBundle: {
    method: 'GET',
    path: '/projects/:projectId/bundle',
    summary: 'Everything a phone needs of a project; 304 or only the changes after the first time',
    access: { project: 'seeApproved' },
    query: bundleQuery,
    reply: bundle,
  },
  getOwnSessions: {
    method: 'GET',
    path: '/projects/:projectId/own-sessions',
    summary: "Some of the caller's own sessions, whole",
    access: { project: 'capture' },
    query: schema.sessionIdsQuery,
    reply: z.array(schema.storedSession),
  },
  uploadPhoto: {
    method: 'PUT',
    path: '/sessions/:sessionId/photos/:photoId',
    summary: 'Upload a JPEG',
    access: { project: 'capture', namedIn: 'query' },
    query: z.object({ projectId: id }),
    body: 'file',
    bodyLimit: LIMITS.photoBytes,
    reply: schema.photoReceipt,
  },
  getPhoto: {
    method: 'GET',
    path: '/sessions/:sessionId/photos/:photoId',
    summary: 'A photo; until a session claims it, for its uploader alone',
    access: { project: 'seeApproved', namedIn: 'claim' },
    query: schema.photoQuery,
    reply: 'file',
  },
  sendSession: {
    method: 'PUT',
    path: '/sessions/:sessionId',
    summary: 'Send a session; a retry overwrites until it is reviewed',
    access: { project: 'capture', namedIn: 'body' },
    body: schema.sessionRecord,
    bodyLimit: 8 * MEGABYTE,
    reply: schema.sendReceipt,
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:sessionId',
    summary: 'A session with its entries, photos and flags',
    access: { session: 'seeApproved' },
    reply: schema.storedSession,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'The review queue: sessions that the caller sees in full, across projects',
    access: 'signedIn',
    query: schema.sessionQuery,
    reply: pageOf(schema.listedSession),
  },
  reviewSession: {
    method: 'POST',
    path: '/sessions/:sessionId/review',
    summary: 'Approve or reject',
    access: { session: 'review' },
    body: schema.reviewDecision,
    reply: schema.storedSession,
  },
  reverseSession: {
    method: 'POST',
    path: '/sessions/:sessionId/reversal',
    summary: 'Reverse an approval',
    access: { session: 'review' },
    body: schema.reversal,
    reply: schema.storedSession,
  },
  approveSessions: {
    method: 'POST',
    path: '/approvals',
    summary: 'Approve many unflagged sessions, each on its own',
    access: 'signedIn',
    body: schema.bulkApproval,
    reply: schema.bulkOutcome,
  },
  getItemHistory: {
    method: 'GET',
    path: '/projects/:projectId/items/:itemId/history',
    summary: "An item's entries, oldest first",
    access: { project: 'seeApproved' },
    reply: z.array(schema.itemEvent),
  },
});
