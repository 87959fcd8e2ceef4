import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  buildBooking,
  listRequests,
  renderWithBookings,
  setServerBookings,
} from '@test/bookingFactories';
import { renderSignedInApp, START_TIME, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { BOOKING_CACHE } from '@/stores/booking/bookingCache';

function renderDetail(booking) {
  return renderWithBookings(`/appointments/${booking.id}`, [booking]);
}

/** Shows a pending request, then syncs `changes` to it. */
async function renderAnsweredRequest(changes, route = '/consult') {
  const booking = buildBooking({ state: 'requested' });
  const app = await renderWithBookings(route, [booking]);
  await waitFor(async () => expect(await app.services.push.listPending()).toHaveLength(2));
  setServerBookings(app, [{ ...booking, ...changes }]);
  await app.syncNow();
  return app;
}

describe('lists', () => {
  it.each(['/home', '/consult'])(
    'shows the next appointment on %s without its topic',
    async (route) => {
      await renderWithBookings(route, [buildBooking({ topic: 'sti' })]);

      await screen.findByText('Confirmé');
      expect(screen.queryByText(/IST/)).toBeNull();
    },
  );

  it.each([
    ['/home', '09:10', 1],
    ['/consult', '09:10', 1],
    ['/consult', '09:15', 0],
  ])('on %s at 09:00, gives a booking at %s %i Join button', async (route, time, expectedCount) => {
    await renderWithBookings(route, [buildBooking({ start: `2027-03-22T${time}:00Z` })]);

    await screen.findByText('Confirmé');
    expect(screen.queryAllByText('Rejoindre')).toHaveLength(expectedCount);
  });

  it('offers no Join button for a consultation that started the day before', async () => {
    const start = '2027-03-21T09:00:00Z';
    await renderDetail(buildBooking({ start, memberJoinedAt: start, proJoinedAt: start }));

    await screen.findByText('Confirmé');
    expect(screen.queryByText('Rejoindre')).toBeNull();
  });

  it('is readable offline after a restart', async () => {
    const app = await renderWithBookings('/consult', [buildBooking()]);
    await screen.findByText('Confirmé');
    await app.setSwitch('network', 'offline');

    await app.restartProcess();
    await app.renderRoute('/consult');

    expect(await screen.findByText('Confirmé')).toBeOnTheScreen();
  });

  it('requests nothing for a member who never booked', async () => {
    const app = await renderSignedInApp('/consult');

    await screen.findByText('Aucun rendez-vous prévu');
    expect(listRequests(app, 'get', '/bookings')).toEqual([]);
  });

  it('does not download an unchanged list on the next start', async () => {
    const app = await renderWithBookings('/consult', [buildBooking()]);
    await screen.findByText('Confirmé');

    await app.restartProcess();
    await app.renderRoute('/consult');
    await app.syncNow();

    expect(listRequests(app, 'get', '/bookings')).toHaveLength(1);
  });

  it('retries a failed download after the next sync', async () => {
    const app = await renderSignedInApp('/consult');
    app.server.revisions.bookings = 1;
    app.server.setHandler('get', '/bookings', () =>
      Promise.reject(new FakeHttpError(500, 'internal_error')),
    );
    await app.syncNow();
    await screen.findByText('Cela n’a pas marché');
    app.server.setHandler('get', '/bookings', () => ({
      bookings: [buildBooking()],
      historyCursor: null,
      revision: 1,
    }));

    await app.syncNow();

    expect(await screen.findByText('Confirmé')).toBeOnTheScreen();
  });

  it('loads older appointments on request', async () => {
    const app = await renderSignedInApp('/consult?list=past');
    const latest = buildBooking({ state: 'done' });
    setServerBookings(app, [latest], latest.id);
    app.server.setHandler('get', '/bookings/history', () => ({
      bookings: [buildBooking({ state: 'no_show' })],
      historyCursor: null,
    }));
    await app.syncNow();

    await tapControl('Voir les plus anciens');

    expect(await screen.findByText('Manqué')).toBeOnTheScreen();
  });
});

describe('answers', () => {
  it.each([
    ['confirmed', '/home', 'Rendez-vous confirmé'],
    ['declined', '/consult', 'Demande non retenue'],
  ])('announces a %s request on %s', async (state, route, expectedText) => {
    await renderAnsweredRequest({ state }, route);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not announce her own cancellation from another device', async () => {
    await renderAnsweredRequest({ state: 'cancelled', reason: 'member_cancelled' });

    await screen.findByText('Aucun rendez-vous prévu');
    expect(screen.queryByText('Rendez-vous annulé')).toBeNull();
  });

  it.each(['J’ai compris', 'Voir'])('marks the answer as read after "%s"', async (label) => {
    const app = await renderAnsweredRequest({ state: 'confirmed' });

    await tapControl(label);

    await waitFor(() => expect(app.account.values.getValue(BOOKING_CACHE).unreadIds).toEqual([]));
  });

  it('cancels the reminders of a declined request', async () => {
    const app = await renderAnsweredRequest({ state: 'declined' });

    await waitFor(async () => expect(await app.services.push.listPending()).toEqual([]));
  });
});

describe('detail', () => {
  it.each([
    [{ topic: 'sti' }, /Infections \(IST\)/],
    [{ state: 'declined', reason: 'expired' }, /n’a pas pu répondre à temps/],
    [{ state: 'cancelled', reason: 'pro_absent' }, /n’a pas pu venir/],
    [{ state: 'cancelled', reason: 'pro_absent' }, 'Reprendre rendez-vous'],
    [{ state: 'done', note: 'Revenir dans trois mois.' }, 'Revenir dans trois mois.'],
    [{ state: 'done', professional: null }, 'Ancien soignant'],
    [{ state: 'declined', professional: null }, /^Ce soignant ne peut pas/],
    [{ start: '2027-03-21T09:00:00Z' }, /L’heure de ce rendez-vous est passée/],
    [{ state: 'done', memberJoinedAt: START_TIME }, 'Relire la conversation'],
  ])('for %o, shows %s', async (fields, expectedText) => {
    await renderDetail(buildBooking(fields));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    const booking = buildBooking();
    const { server } = await renderDetail(booking);
    server.setHandler('patch', '/bookings/{id}', () => ({
      ...booking,
      state: 'cancelled',
      reason: 'member_cancelled',
    }));
    await tapControl('Annuler le rendez-vous');

    await tapControl('Oui, annuler');

    expect(await screen.findByText('Vous avez annulé ce rendez-vous.')).toBeOnTheScreen();
  });

  it('stays confirmed when the cancellation cannot be sent', async () => {
    const app = await renderDetail(buildBooking());
    await tapControl('Annuler le rendez-vous');
    await app.setSwitch('network', 'offline');

    await tapControl('Oui, annuler');

    await screen.findByText(/Réessayez quand le réseau revient/);
    expect(screen.getByText('Confirmé')).toBeOnTheScreen();
  });
});
