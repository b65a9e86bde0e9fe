import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { Waiting } from '../components/Loaded';
import { AdminOnly } from './AdminOnly';
import { BrokenPage } from './BrokenPage';
import { NoSuchPage } from './NoSuchPage';
import { ProjectLayout } from './ProjectLayout';
import { SignedInLayout } from './SignedInLayout';

/** Each page is a script of its own, loaded when first opened. */
const page = (path: string, load: () => Promise<{ default: ComponentType }>): RouteObject => ({
  ...(path ? { path } : { index: true }),
  lazy: async () => ({ Component: (await load()).default }),
});

const publicPages: RouteObject[] = [
  page('sign-in', () => import('../pages/signIn/SignInPage')),
  page('welcome', () => import('../pages/welcome/WelcomePage')),
  page('demo', () => import('../pages/demo/DemoPage')),
];

const signedInPages: RouteObject[] = [
  page('', () => import('../pages/projects/ProjectsPage')),
  page('review', () => import('../pages/reviewQueue/ReviewQueuePage')),
  page('sessions/:sessionId', () => import('../pages/session/SessionPage')),
  page('account', () => import('../pages/account/AccountPage')),
];

const adminPages: RouteObject[] = [
  page('projects/new', () => import('../pages/projectForm/NewProjectPage')),
  page('people', () => import('../pages/people/PeoplePage')),
];

const projectPages: RouteObject[] = [
  page('budget', () => import('../pages/budget/BudgetPage')),
  page('properties', () => import('../pages/properties/PropertiesPage')),
  page('', () => import('../pages/overview/OverviewPage')),
  page('photos', () => import('../pages/photos/PhotosPage')),
  page('items/:itemId', () => import('../pages/itemHistory/ItemHistoryPage')),
  page('executed', () => import('../pages/executed/ExecutedPage')),
  page('report', () => import('../pages/report/ReportPage')),
];

const projectAdminPages: RouteObject[] = [
  page('models', () => import('../pages/models/ModelsPage')),
  page('models/:modelId', () => import('../pages/models/ModelPage')),
  page('members', () => import('../pages/members/MembersPage')),
  page('settings', () => import('../pages/projectForm/ProjectSettingsPage')),
  page('budget/import', () => import('../pages/import/BudgetImportPage')),
];

export const router = createBrowserRouter([
  {
    ErrorBoundary: BrokenPage,
    HydrateFallback: Waiting,
    children: [
      ...publicPages,
      {
        Component: SignedInLayout,
        children: [
          ...signedInPages,
          { Component: AdminOnly, children: adminPages },
          {
            path: 'projects/:projectId',
            Component: ProjectLayout,
            children: [...projectPages, { Component: AdminOnly, children: projectAdminPages }],
          },
          { path: '*', Component: NoSuchPage },
        ],
      },
    ],
  },
]);
