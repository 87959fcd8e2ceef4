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

describe('a rejected record', () => {
  const rejectedEntry = buildCycleEntry('2027-03-01');

  async function renderWithRejectedEntry(route) {
    const app = await renderSignedInApp(route, {
      records: { cycleEntry: [buildCycleEntry('2027-02-01')] },
    });
    await app.syncNow();
    const log = app.server.getRecordLog(app.account.id);
    app.server.setHandler('put', '/records', ({ body }) => ({
      results: body.mutations.map(({ id, mutationId }) => ({
        mutationId,
        status: id === rejectedEntry.id ? 'rejected' : 'applied',
      })),
      previousCursor: log.length,
      cursor: log.length,
    }));
    await app.saveRecord('cycleEntry', rejectedEntry);
    await app.syncNow();
    return app;
  }

  it('is counted in the strip', async () => {
    await renderWithRejectedEntry('/');

    expect(await screen.findByText(/1 changement n’a pas pu être sauvegardé/)).toBeOnTheScreen();
  });

  it('is flagged on its own row', async () => {
    await renderWithRejectedEntry('/cycle/history');

    expect(await screen.findByRole('button', { name: /Non sauvegardé/ })).toHaveTextContent(
      /mars 2027/,
    );
  });

  it('is the only entry that a retry uploads', async () => {
    const app = await renderWithRejectedEntry('/');
    app.server.requests.length = 0;

    await tapControl('Réessayer');

    await waitFor(() =>
      expect(
        app.server.requests
          .flatMap(({ body }) => body?.mutations ?? [])
          .filter(({ type }) => type === 'cycleEntry'),
      ).toMatchObject([{ id: rejectedEntry.id }]),
    );
  });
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

it('opens urgent help when the stored data is unreadable', async () => {
  const app = await renderSignedInApp();
  await app.setSwitch('keystore', 'unreadable');
  await app.restartProcess();
  await app.renderRoute();

  await tapControl('J’ai besoin d’aide maintenant');

  expect(await screen.findByText('118')).toBeOnTheScreen();
});
