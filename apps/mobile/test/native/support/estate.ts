import { keepTokensInMemory } from '@progress/api';
import { FakeServer } from '@progress/api/fake';
import { randomUUID } from 'node:crypto';
import { device, SITE } from './device';

export const PROJECT_ID = 'p';
const modelId = 'model';
const line = (id, chapter, description, mode, quantity, unitPrice) => ({
  ...{ id, chapter, description, mode, quantity, unitPrice },
  ...{ modelId, unit: mode === 'units' ? 'm3' : null },
});

async function approveEarlierWork(server, email) {
  const client = server.connect({ tokens: keepTokensInMemory() });
  await client.signIn(email, 'right');
  const [sessionId, at] = [randomUUID(), new Date().toISOString()];
  const entry = { id: randomUUID(), budgetItemId: 'slab-a', mode: 'units', unit: 'm3', value: 15 };
  await client.sendSession(sessionId, {
    ...{ projectId: PROJECT_ID, propertyId: 'a', startedAt: at, finishedAt: at },
    ...{ startLat: SITE.lat, startLng: SITE.lng, startAccuracyM: 10 },
    entries: [{ ...entry, ...SITE, accuracyM: 10 }],
  });
  server.approve(PROJECT_ID, sessionId);
}

/** Gives the phone a server with two houses, the first with 15 of its slab's 20 m3 approved. */
export async function openEstate() {
  const server = new FakeServer();
  server.addProject({
    ...{ id: PROJECT_ID, name: 'Los Encinos', type: 'housing', address: '12 Oak Street', currency: 'USD' },
    ...{ siteLat: SITE.lat, siteLng: SITE.lng, models: [{ id: modelId, name: 'Model A' }] },
    properties: [
      { id: 'a', code: 'A-1', block: 'A', modelId },
      { id: 'b', code: 'A-2', block: 'A', modelId },
    ],
    lines: [
      line('slab', 'Structure', 'Concrete slab', 'units', 20, 5_000),
      line('paint', 'Finishes', 'Interior painting', 'percent', 1, 200_000),
      line('door', 'Finishes', 'Front door', 'binary', 1, 50_000),
    ],
  });
  for (const [name, role] of [
    ['carla', 'capturer'],
    ['diego', 'capturer'],
    ['viewer', 'viewer'],
  ] as const) {
    server.setMember(PROJECT_ID, server.accounts.add(`${name}@example.test`, 'right', name).id, { role });
  }
  await approveEarlierWork(server, 'diego@example.test');
  device.server = server;
}
