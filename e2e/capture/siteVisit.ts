import { signInAndOpen } from '../steps/projects';
import { approve, send } from '../support/fixtures';

/**
 * A capturer's phone on Project detail, with the project downloaded.
 * `approved(project)` gives the `[item, value, extras]` that were approved before the download.
 */
export async function siteVisit({ site, newPhone }, { project: fields, phone: options, approved }: any = {}) {
  const project = await site.seedProject(fields);
  const user = await project.join(await site.newUser('Carla Campos'), 'capturer');
  if (approved) await approve(site.admin, await send(user, project, await approved(project)));
  const phone = await newPhone(options);
  await signInAndOpen(phone.page, user, project.name);

  /** The sessions that wait for review, in full, oldest first. */
  async function received() {
    const { items } = await site.admin.call('listSessions', { query: { status: 'sent' } });
    return Promise.all(items.map(({ id }) => site.admin.call('getSession', { params: { sessionId: id } })));
  }
  return { project, user, phone, page: phone.page, received };
}
