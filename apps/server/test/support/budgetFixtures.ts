import { afterAll, beforeAll } from 'vitest';
import { approve, seedProject, send } from './scenario';
import { startServer } from './testServer';

/** One server for a test file. Each `open` is a new project with a capturer. */
export function sharedOffice() {
  const office: any = {
    async open(fields = {}) {
      const { server, admin } = office;
      const project = await seedProject(admin, fields);
      const capturer = await project.join(await server.newUser('Carla'), 'capturer');
      return {
        ...project,
        capturer,
        call: (route, { params = {}, ...input }: any = {}, user = admin) =>
          user.call(route, { ...input, params: { ...project.params, ...params } }),
        member: async (name, role, extras = {}) => project.join(await server.newUser(name), role, extras),
        async approved(work, { by = capturer, ...extras }: any = {}) {
          const session = await send(by, project, work);
          await approve(admin, session, extras);
          return session;
        },
      };
    },
  };
  beforeAll(async () => {
    office.server = await startServer();
    office.admin = office.server.admin;
  });
  afterAll(() => office.server.close());
  return office;
}

export const units = (quantity, unitPrice, fields = {}) => ({
  description: 'Concrete',
  mode: 'units',
  unit: 'm3',
  quantity,
  unitPrice,
  ...fields,
});
