import { buildCycleEntry } from '@test/factories';
import { createTestApp, renderSignedInApp, tapControl } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

function listPendingTimes(app) {
  return app.services.push
    .listPending()
    .map(({ fireAt }) => fireAt.toISOString())
    .sort();
}

async function renderWithPeriodReminder(route = '/') {
  const app = await renderSignedInApp(route, {
    records: { cycleEntry: [buildCycleEntry('2027-03-01')] },
  });
  await waitFor(() => expect(listPendingTimes(app)).toEqual(['2027-03-27T08:00:00.000Z']));
  return app;
}

it('cancels the old reminder and schedules the next ones when a period comes early', async () => {
  const app = await renderWithPeriodReminder();

  await app.saveRecord('cycleEntry', buildCycleEntry('2027-03-22'));

  await waitFor(() =>
    expect(listPendingTimes(app)).toEqual(['2027-03-24T08:00:00.000Z', '2027-04-10T08:00:00.000Z']),
  );
});

it('replaces the reminder of a period logged a day before the prediction', async () => {
  const app = await renderWithPeriodReminder();
  await app.setTime('2027-03-28T09:00:00Z');

  await app.saveRecord('cycleEntry', buildCycleEntry('2027-03-28'));

  await waitFor(() =>
    expect(listPendingTimes(app)).toEqual(['2027-04-05T08:00:00.000Z', '2027-04-22T08:00:00.000Z']),
  );
  expect(screen.queryByText('Vos règles approchent')).toBeNull();
});

it('cancels the notification when the period reminder is turned off', async () => {
  const app = await renderWithPeriodReminder('/cycle/settings');

  await tapControl(/Rappel des règles/, 'switch');

  await waitFor(() => expect(listPendingTimes(app)).toEqual([]));
});

it('schedules again, on start, a notification that the system dropped', async () => {
  const app = await renderWithPeriodReminder();
  await app.restartProcess();
  await app.services.push.cancelAll();

  await app.renderRoute();

  await waitFor(() => expect(listPendingTimes(app)).toHaveLength(1));
});

it('syncs a reminder as a record', async () => {
  const app = await renderWithPeriodReminder();

  await app.syncNow();

  expect(app.server.getRecordLog(app.account.id).map(({ data }) => data)).toContainEqual({
    kind: 'period',
    fireAt: '2027-03-27T08:00:00.000Z',
    sent: false,
  });
});

it('opens the reminder list when a notification is tapped', async () => {
  const app = await renderWithPeriodReminder();

  await act(async () => app.services.push.tapNotification('reminder'));

  expect(await screen.findByText('Vos règles approchent')).toBeOnTheScreen();
});

it('keeps her notifications while another account is open on the phone', async () => {
  const app = await renderWithPeriodReminder();
  await app.restartProcess();
  await app.runtime.session.suspendSession();
  await app.continueAsGuest();
  await app.saveRecord('cycleEntry', buildCycleEntry('2027-03-02'));

  await app.renderRoute();

  await waitFor(() =>
    expect(listPendingTimes(app)).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T08:00:00.000Z']),
  );
});

it('reports a full disk once, not at each clock tick', async () => {
  const app = await renderWithPeriodReminder();
  await app.setSwitch('network', 'offline');
  await app.setSwitch('storage', 'full');
  await app.setTime('2027-03-27T08:01:00Z');
  await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));

  await app.setTime('2027-03-27T08:02:00Z');
  // Writes are queued, so this resolves after the reminder write has failed.
  await act(() => app.account.records.applyChanges([]));

  expect(app.phone.listEvents('snackbar')).toHaveLength(1);
});

describe('with notifications denied', () => {
  async function renderDenied(route) {
    const app = createTestApp({ time: '2027-03-27T08:00:00Z' });
    await app.setSwitch('notifications', 'denied');
    await app.signIn();
    await app.saveRecord('cycleEntry', buildCycleEntry('2027-03-01'));
    await app.renderRoute(route);
    return app;
  }

  it('shows a due reminder on Home', async () => {
    await renderDenied('/');

    expect(await screen.findByText('Vos règles approchent')).toBeOnTheScreen();
  });

  it('links the reminder list to the system settings', async () => {
    const app = await renderDenied('/reminders');

    await tapControl('Ouvrir les réglages du téléphone');

    await waitFor(() => expect(app.phone.listEvents('systemSettings')).toHaveLength(1));
  });
});
