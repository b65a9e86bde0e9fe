import type { Handlers } from './handler';

export const healthHandlers = {
  health: async (_call, { db }) => {
    await db.selectFrom('user').select('id').limit(1).execute();
    return { status: 'ok' };
  },
} satisfies Partial<Handlers>;
