import { z } from 'zod';
import * as schema from '../schemas/projects';
import { defineRoutes, MEGABYTE } from './routeSpec';

const see = { project: 'seeApproved' } as const;
const manage = { project: 'manage' } as const;

export const projectRoutes = defineRoutes({
  listProjects: {
    method: 'GET',
    path: '/projects',
    summary: "The caller's projects, archived ones too",
    access: 'signedIn',
    reply: z.array(schema.project),
  },
  createProject: {
    method: 'POST',
    path: '/projects',
    summary: 'Register a project',
    access: 'admin',
    body: schema.newProject,
    reply: schema.project,
  },
  getProject: {
    method: 'GET',
    path: '/projects/:projectId',
    summary: 'A project with its totals',
    access: see,
    reply: schema.project,
  },
  changeProject: {
    method: 'PATCH',
    path: '/projects/:projectId',
    summary: 'Edit or archive a project',
    access: manage,
    body: schema.projectChange,
    reply: schema.project,
  },
  listMembers: {
    method: 'GET',
    path: '/projects/:projectId/members',
    summary: "A project's people",
    access: manage,
    reply: z.array(schema.membership),
  },
  setMember: {
    method: 'PUT',
    path: '/projects/:projectId/members/:userId',
    summary: 'Give a person a role',
    access: manage,
    body: schema.membershipChange,
    reply: schema.membership,
  },
  removeMember: {
    method: 'DELETE',
    path: '/projects/:projectId/members/:userId',
    summary: 'End a membership',
    access: manage,
    reply: 'empty',
  },
  listCapturers: {
    method: 'GET',
    path: '/projects/:projectId/capturers',
    summary: 'Who has sent sessions that the caller can see',
    access: see,
    reply: z.array(schema.person),
  },
  listReviewedCapturers: {
    method: 'GET',
    path: '/capturers',
    summary: 'Who has sent sessions in any project that the caller reviews',
    access: 'signedIn',
    reply: z.array(schema.person),
  },
  listProperties: {
    method: 'GET',
    path: '/projects/:projectId/properties',
    summary: 'Properties with their totals, in natural order',
    access: see,
    reply: z.array(schema.property),
  },
  addProperties: {
    method: 'POST',
    path: '/projects/:projectId/properties',
    summary: 'Add properties',
    access: manage,
    body: schema.newProperties,
    bodyLimit: 8 * MEGABYTE,
    reply: z.array(schema.property),
  },
  changeProperty: {
    method: 'PATCH',
    path: '/projects/:projectId/properties/:propertyId',
    summary: 'Edit a property',
    access: manage,
    body: schema.propertyChange,
    reply: schema.property,
  },
  removeProperty: {
    method: 'DELETE',
    path: '/projects/:projectId/properties/:propertyId',
    summary: 'Remove a property with its items',
    access: manage,
    reply: 'empty',
  },
});
