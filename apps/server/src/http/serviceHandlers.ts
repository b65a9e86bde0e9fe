import type { Handlers } from './handler';

export const serviceHandlers = {
  health: async (_call, { db }) => {
    await db.selectFrom('user').select('id').limit(1).execute();
    return { status: 'ok' };
  },

  describeApi: async () => (await import('./openApi')).openApiDocument(),
} satisfies Partial<Handlers>;
