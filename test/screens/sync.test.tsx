import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { buildCycleEntry } from '@test/factories';
import { renderSignedInApp, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function renderWithOfflineChanges() {
  const app = await renderSignedInApp();
  await app.setSwitch('network', 'offline');
  await app.saveRecord('cycleEntry', buildCycleEntry('2027-02-01'));
  await app.saveRecord('cycleEntry', buildCycleEntry('2027-03-01'));
  return app;
}

it('counts her pending changes in the offline strip', async () => {
  await renderWithOfflineChanges();

  expect(
    await screen.findByText('Vous êtes hors ligne. 2 changements attendent sur ce téléphone.'),
  ).toBeOnTheScreen();
});

it('uploads pending changes when the network returns', async () => {
  const app = await renderWithOfflineChanges();

  await app.setSwitch('network', 'online');

  await waitFor(() =>
    expect(
      app.server.getRecordLog(app.account.id).filter(({ type }) => type === 'cycleEntry'),
    ).toHaveLength(2),
  );
});

it('says that the backup failed when the server answers with an error', async () => {
  const app = await renderWithOfflineChanges();
  app.server.setHandler('put', '/records', () =>
    Promise.reject(new FakeHttpError(500, 'internal_error')),
  );

  await app.setSwitch('network', 'online');

  expect(
    await screen.findByText(/sauvegarde en ligne n’a pas marché\. 2 changements/),
  ).toBeOnTheScreen();
});

it('says that rejected records stay on the phone', async () => {
  const app = await renderWithOfflineChanges();
  app.server.setHandler('put', '/records', ({ body }) => ({
    results: body.mutations.map(({ mutationId }) => ({ mutationId, status: 'rejected' })),
    previousCursor: 0,
    cursor: 0,
  }));

  await app.setSwitch('network', 'online');

  expect(await screen.findByText(/2 changements n’ont pas pu être sauvegardés/)).toBeOnTheScreen();
});

it('shows a notice when the device clock is earlier than the last sync', async () => {
  const app = await renderSignedInApp();

  await app.setPhoneTime('2026-03-22T09:00:00Z');

  expect(await screen.findByText('Vérifiez la date du téléphone')).toBeOnTheScreen();
});

it('leads from an unknown link back to Home', async () => {
  await renderSignedInApp('/unknown');

  await tapControl('Aller à l’accueil');

  expect(await screen.findByText('Bonjour')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function BrokenPicker() {
    throw new Error('render failed');
  }
  await renderSignedInApp('/cycle/period', {
    overrideServices: () => ({ DateTimePicker: BrokenPicker }),
  });

  await tapControl(/^Premier jour/);

  expect(await screen.findByText('L’application a eu un problème')).toBeOnTheScreen();
});
