import { budgetLines, projects } from '@/db/schema';
import { useAccountStore } from '@/store/accountStore';
import { openAccount } from '@/store/openAccount';
import { SITE } from './device';

export const fence = { id: 'p', siteLat: SITE.lat, siteLng: SITE.lng, geofenceRadiusM: 150, siteShape: null };
const AT = '2027-01-06T15:00:00Z';

/** Opens the capturer's store, as a launch does. */
export async function launchAsCarla() {
  const account = await openAccount('https://progress.example.test', { id: 'carla' }, () => {});
  useAccountStore.setState({ status: 'signedIn', account });
  return account;
}

/** Signs in with a project of 50 walls on the phone. */
export async function openRemodel() {
  const account = await launchAsCarla();
  await account.db.write([], async (tx) => {
    await tx.insert(projects).values({
      ...{
        name: 'Casa Roble',
        sortKey: '',
        type: 'remodel',
        address: '',
        currency: 'USD',
        ...fence,
      },
      ...{ timeZone: 'UTC', role: 'capturer', audience: 'contractor', canReview: false, isAdmin: false },
      ...{ totalBudget: 50_000, executedAmount: 0, progress: 0, itemCount: 50, propertyCount: 0 },
      ...{ archived: false, availability: 'downloaded', updatedAt: AT, downloadedAt: AT, refreshedAt: AT },
    });
    await tx.insert(budgetLines).values(
      Array.from({ length: 50 }, (_, position) => ({
        ...{ projectId: 'p', id: `l${position}`, position, code: '', chapter: '', searchText: '' },
        ...{
          description: `Wall ${position}`,
          mode: 'units',
          unit: 'm2',
          quantity: 10,
          unitPrice: 100,
          amount: 1_000,
        },
      })),
    );
  });
  return account;
}
