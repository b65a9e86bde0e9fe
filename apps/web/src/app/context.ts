import type { Project, User } from '@progress/api';
import { createSafeContext } from '@mantine/core';

export const [UserContext, useUser] = createSafeContext<User>('This page is outside the signed-in layout');
export const [ProjectContext, useProject] = createSafeContext<Project>('This page is outside a project');
