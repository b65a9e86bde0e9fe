import { ApiError } from '@progress/api';
import type { Handlers } from '../http/handler';
import { listCapturers, listReviewedCapturers } from './capturers';
import { listMembers, removeMember, setMember } from './members';
import { writeOpenProject } from './openProject';
import { sortedBy } from './ordering';
import { writeProject } from './projectLock';
import { changeProject, createProject, listProjects } from './projects';
import { toScope } from './projectScope';
import { describeProject, toProject } from './projectView';
import { addProperties, changeProperty, removeProperty } from './properties';
import { withinReach } from './propertyReach';
import { liveProperties } from './propertyRows';
import { toProperty } from './propertyView';

const NO_MEMBERSHIP = { role: null, canReview: null, audience: null, propertyIds: null };

export const projectHandlers = {
  listProjects: ({ user }, { db }) => listProjects(db, user),

  createProject: async ({ user, body }, services) => {
    const row = await createProject(services, body);
    const scope = toScope({ ...row, projectId: row.id, ...NO_MEMBERSHIP }, user.isAdmin);
    if (!scope) throw new ApiError('forbidden');
    return toProject(services.db, row, scope);
  },

  getProject: ({ scope }, { db }) => describeProject(db, scope),

  changeProject: ({ scope, body }, services) =>
    writeProject(services, scope.projectId, async (write) => {
      await changeProject(write, body);
      return describeProject(write.trx, scope);
    }),

  listMembers: ({ scope }, { db }) => listMembers(db, scope.projectId),

  // Who may read an archived project can still change.
  setMember: ({ scope, params, body }, services) =>
    writeProject(services, scope.projectId, (write) => setMember(write, params.userId, body)),

  removeMember: ({ scope, params }, services) =>
    writeProject(services, scope.projectId, (write) => removeMember(write, params.userId)),

  listCapturers: ({ scope, user }, { db }) => listCapturers(db, scope, user.id),

  listReviewedCapturers: ({ user }, { db }) => listReviewedCapturers(db, user),

  listProperties: async ({ scope }, { db }) => {
    const rows = await liveProperties(db, scope.projectId)
      .selectAll()
      .where(withinReach('property.id', scope.access))
      .execute();
    return sortedBy(rows, (row) => row.sortKey).map(toProperty);
  },

  addProperties: ({ scope, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) =>
      (await addProperties(write, body)).map(toProperty),
    ),

  changeProperty: ({ scope, params, body }, services) =>
    writeOpenProject(services, scope.projectId, async (write) =>
      toProperty(await changeProperty(write, params.propertyId, body)),
    ),

  removeProperty: ({ scope, user, params }, services) =>
    writeOpenProject(services, scope.projectId, (write) => removeProperty(write, user.id, params.propertyId)),
} satisfies Partial<Handlers>;
