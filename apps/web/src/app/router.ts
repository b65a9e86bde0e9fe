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
];

const signedInPages: RouteObject[] = [page('account', () => import('../pages/account/AccountPage'))];

const adminPages: RouteObject[] = [];

const projectPages: RouteObject[] = [];

const projectAdminPages: RouteObject[] = [];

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
