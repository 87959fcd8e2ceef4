import fixture from '@test/fixtures/storageBeforeChildRecords.json';
import { createTestApp, tapControl } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { listLocalRecords } from '@/lib/sync/records';

/**
 * `fixture.disk` is the raw storage, with its key, that the app wrote before the child record type
 * existed. It is frozen: a format change must migrate it, not edit it.
 */
async function openFrozenStorage() {
  const app = createTestApp();
  await app.runtime.ready;
  await app.setSwitch('network', 'offline');
  Object.entries(fixture.disk).forEach(([key, value]) => app.phone.disk.set(key, value));
  await app.restartProcess();
  return app;
}

it('opens every record, tombstone and sync queue entry unchanged', async () => {
  const app = await openFrozenStorage();

  expect(new Set(listLocalRecords(app.account.records.getState()))).toEqual(
    new Set(fixture.records),
  );
});

it('shows the stored visit that has not synced yet', async () => {
  const app = await openFrozenStorage();

  await app.renderRoute('/tracking');

  expect(await screen.findByText('Visite 3 · dans 11 jours')).toBeOnTheScreen();
});

it('continues the stored pregnancy into mother and baby follow-up', async () => {
  const app = await openFrozenStorage();
  await app.renderRoute('/pregnancy/end');
  await tapControl('Mon bébé est né', 'radio');
  await tapControl('Enregistrer');

  await tapControl('Voir le suivi de bébé');

  expect(await screen.findByText('Vaccinations')).toBeOnTheScreen();
});
