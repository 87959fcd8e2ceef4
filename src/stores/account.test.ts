import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { buildCycleEntry } from '@test/factories';
import { createTestApp, START_TIME } from '@test/renderApp';

import { StorageWriteError } from '@/lib/storage/errors';

async function createSignedInApp() {
  const app = createTestApp();
  await app.signIn();
  return Object.assign(app, { serverRecords: app.server.getRecordLog(app.account.id) });
}

async function createAppWithSyncedEntry() {
  const app = await createSignedInApp();
  const entry = buildCycleEntry();
  const slotsBefore = await app.services.keyValues.listKeys();
  await app.saveRecord('cycleEntry', entry);
  const slot = (await app.services.keyValues.listKeys()).find((key) => !slotsBefore.includes(key));
  await app.syncNow();
  return { app, entry, slot };
}

it('does not publish a record whose write failed', async () => {
  const app = await createSignedInApp();
  await app.setSwitch('storage', 'full');

  await expect(app.account.records.saveRecord('cycleEntry', buildCycleEntry())).rejects.toThrow(
    StorageWriteError,
  );
  expect(app.listRecords('cycleEntry')).toEqual([]);
});

it('uploads an edit made while the previous version was in flight', async () => {
  const app = await createSignedInApp();
  const entry = buildCycleEntry();
  const uploadedFlows = [];
  app.server.setHandler(
    'put',
    '/records',
    async ({
      body: {
        mutations: [mutation],
      },
    }) => {
      uploadedFlows.push(mutation.data.flow);
      if (mutation.data.flow === 'medium') {
        await app.account.records.saveRecord('cycleEntry', { ...entry, flow: 'heavy' });
      }
      return {
        results: [{ mutationId: mutation.mutationId, status: 'applied' }],
        previousCursor: 0,
        cursor: 0,
      };
    },
  );
  await app.saveRecord('cycleEntry', entry);

  await app.syncNow();

  expect(uploadedFlows).toEqual(['medium', 'heavy']);
});

it('does not download its own upload', async () => {
  const { app } = await createAppWithSyncedEntry();

  expect(app.server.requests.at(-1)).toMatchObject({ method: 'get', query: { cursor: '1' } });
});

it('stamps an edit above the synced version when the device clock was set back', async () => {
  const { app, entry } = await createAppWithSyncedEntry();
  app.phone.setTime('2026-03-22T09:00:00Z');

  await app.saveRecord('cycleEntry', { ...entry, flow: 'heavy' });
  await app.syncNow();

  expect(Date.parse(app.serverRecords[1].updatedAt)).toBeGreaterThan(
    Date.parse(app.serverRecords[0].updatedAt),
  );
});

it("stamps a record with the server's date when the device clock is a year ahead", async () => {
  const app = createTestApp();
  app.phone.setTime('2028-03-22T09:00:00Z');
  await app.signIn();

  await app.saveRecord('cycleEntry', buildCycleEntry());
  await app.syncNow();

  expect(app.server.getRecordLog(app.account.id)[0].updatedAt.slice(0, 10)).toBe(
    START_TIME.slice(0, 10),
  );
});

it('downloads a record again after its stored value was damaged', async () => {
  const { app, entry, slot } = await createAppWithSyncedEntry();
  app.phone.disk.set(slot, 'damaged');

  await app.restartProcess();
  await app.syncNow();

  expect(app.listRecords('cycleEntry')).toEqual([entry]);
});

it('uploads its records again after the server was restored from an older backup', async () => {
  const { app, entry } = await createAppWithSyncedEntry();
  app.serverRecords.length = 0;

  await app.syncNow();

  expect(app.serverRecords).toMatchObject([{ id: entry.id }]);
});

it('uploads a profile change made offline', async () => {
  const app = await createSignedInApp();
  await app.setSwitch('network', 'offline');
  await app.account.updateProfile({ country: 'BJ' });
  await app.restartProcess();

  await app.setSwitch('network', 'online');
  await app.syncNow();

  expect(app.server.getUserByToken(app.account.token).country).toBe('BJ');
});

it("returns to the server's profile when the server refuses a change", async () => {
  const app = await createSignedInApp();
  app.server.setHandler('patch', '/me', () => Promise.reject(new FakeHttpError(403, 'forbidden')));
  await app.account.updateProfile({ displayName: 'Dr X' });

  await app.syncNow();

  expect(app.account.getProfile().displayName).toBe('');
});

it('keeps its edit when another device uploaded an older version to a restored server', async () => {
  const { app, entry } = await createAppWithSyncedEntry();
  const [olderVersion] = app.serverRecords;
  await app.saveRecord('cycleEntry', { ...entry, flow: 'heavy' });
  await app.syncNow();
  app.serverRecords.splice(1, 1, olderVersion, olderVersion);

  await app.syncNow();

  expect(app.listRecords('cycleEntry')).toMatchObject([{ flow: 'heavy' }]);
});
