import type { ComponentType } from 'react';
import { createBrowserRouter, type Params, type RouteObject } from 'react-router';
import { preloadRoute } from '../api/hooks';
import { preloadSignedIn } from '../api/signedIn';
import { Waiting } from '../components/Loaded';
import BudgetPage from '../pages/budget/BudgetPage';
import ExecutedPage from '../pages/executed/ExecutedPage';
import ItemHistoryPage from '../pages/itemHistory/ItemHistoryPage';
import OverviewPage from '../pages/overview/OverviewPage';
import PhotosPage from '../pages/photos/PhotosPage';
import ProjectsPage from '../pages/projects/ProjectsPage';
import PropertiesPage from '../pages/properties/PropertiesPage';
import ReportPage from '../pages/report/ReportPage';
import ReviewQueuePage from '../pages/reviewQueue/ReviewQueuePage';
import SessionPage from '../pages/session/SessionPage';
import SignInPage from '../pages/signIn/SignInPage';
import { AdminOnly } from './AdminOnly';
import { BrokenPage } from './BrokenPage';
import { NoSuchPage } from './NoSuchPage';
import { ProjectLayout } from './ProjectLayout';
import { SignedInLayout } from './SignedInLayout';

/** The everyday pages come in the first script. Each of the others is loaded when first opened. */
const occasional = (path: string, load: () => Promise<{ default: ComponentType }>): RouteObject => ({
  path,
  lazy: async () => ({ Component: (await load()).default }),
});

/** Starts a route's request without waiting for it, or for the layouts around it to be drawn. */
const preloading = (start: (params: Params) => void) => ({
  loader: ({ params }: { params: Params }) => start(params),
  shouldRevalidate: () => false,
});

const publicPages: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
  occasional('welcome', () => import('../pages/welcome/WelcomePage')),
  occasional('demo', () => import('../pages/demo/DemoPage')),
];

const signedInPages: RouteObject[] = [
  { index: true, Component: ProjectsPage },
  { path: 'review', Component: ReviewQueuePage },
  {
    path: 'sessions/:sessionId',
    Component: SessionPage,
    ...preloading(({ sessionId = '' }) => preloadRoute('getSession', { params: { sessionId } })),
  },
  occasional('account', () => import('../pages/account/AccountPage')),
];

const adminPages: RouteObject[] = [
  occasional('projects/new', () => import('../pages/projectForm/NewProjectPage')),
  occasional('people', () => import('../pages/people/PeoplePage')),
];

const projectPages: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'budget', Component: BudgetPage },
  { path: 'properties', Component: PropertiesPage },
  { path: 'photos', Component: PhotosPage },
  { path: 'items/:itemId', Component: ItemHistoryPage },
  { path: 'executed', Component: ExecutedPage },
  { path: 'report', Component: ReportPage },
];

const projectAdminPages: RouteObject[] = [
  occasional('models', () => import('../pages/models/ModelsPage')),
  occasional('models/:modelId', () => import('../pages/models/ModelPage')),
  occasional('members', () => import('../pages/members/MembersPage')),
  occasional('settings', () => import('../pages/projectForm/ProjectSettingsPage')),
  occasional('budget/import', () => import('../pages/import/BudgetImportPage')),
];

export const router = createBrowserRouter([
  {
    ErrorBoundary: BrokenPage,
    HydrateFallback: Waiting,
    children: [
      ...publicPages,
      {
        Component: SignedInLayout,
        ...preloading(() => {
          preloadSignedIn();
          preloadRoute('listProjects', {});
        }),
        children: [
          ...signedInPages,
          { Component: AdminOnly, children: adminPages },
          {
            path: 'projects/:projectId',
            Component: ProjectLayout,
            ...preloading(({ projectId = '' }) => preloadRoute('getProject', { params: { projectId } })),
            children: [...projectPages, { Component: AdminOnly, children: projectAdminPages }],
          },
          { path: '*', Component: NoSuchPage },
        ],
      },
    ],
  },
]);
