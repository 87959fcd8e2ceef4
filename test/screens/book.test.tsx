import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  buildBooking,
  buildSlot,
  listRequests,
  MIDWIFE,
  setServerBookings,
} from '@test/bookingFactories';
import { createTestApp, renderSignedInApp, START_TIME, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

// The real sheet's animations need native modules. The end-to-end tests run it.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const MORNING_SLOT = buildSlot('2027-03-23T10:30:00Z');
const AFTERNOON_SLOT = buildSlot('2027-03-23T15:00:00Z');
const SUBMIT_LABEL = 'Demander ce rendez-vous';

/** Opens the slot sheet and holds the 10:30 slot of its first day. */
async function renderHeldSlot(slots = [MORNING_SLOT, AFTERNOON_SLOT]) {
  const app = createTestApp();
  const { setHandler } = app.server;
  setHandler('get', '/pros', () => ({
    professionals: [{ ...MIDWIFE, languages: ['fr'], nextSlotStart: slots[0].start }],
  }));
  setHandler('get', '/pros/{id}/slots', () => ({ slots }));
  setHandler('put', '/slots/{id}/hold', () => ({
    heldUntil: '2027-03-22T09:05:00Z',
    serverTime: START_TIME,
  }));
  setHandler('post', '/bookings', ({ body }) => buildBooking({ ...body, state: 'requested' }));
  await app.signIn();
  await app.renderRoute('/book?topic=sti');
  await tapControl(/Akossiwa Mensah/);
  await tapControl(/10.h.30/, 'radio');
  await screen.findByText(/vous est réservé encore/);
  return app;
}

describe('search', () => {
  it('asks a guest to sign in', async () => {
    const app = createTestApp();
    await app.continueAsGuest();

    await app.renderRoute('/book');

    expect(await screen.findByText(/Un compte permet de prendre rendez-vous/)).toBeOnTheScreen();
  });

  it('does not suggest the prenatal topic to a member under 15', async () => {
    await renderSignedInApp('/book', { user: { ageBand: '<15' } });

    await screen.findByText('Conseil');
    expect(screen.queryByText('Prénatal')).toBeNull();
  });

  it('asks for the topic when the link names an unknown one', async () => {
    await renderSignedInApp('/book?topic=unknown');

    expect(await screen.findByText(/De quoi voulez-vous parler/)).toBeOnTheScreen();
  });

  it('sends several filter changes in one request', async () => {
    const app = await renderSignedInApp('/book?topic=sti');
    await tapControl('Mode');
    await tapControl('Vidéo', 'radio');
    await tapControl('Bénin', 'radio');

    await tapControl('Voir les soignants');

    await waitFor(() =>
      expect(listRequests(app, 'get', '/pros').map(({ query }) => query)).toEqual([
        { topic: 'sti', country: 'TG' },
        { topic: 'sti', mode: 'video', country: 'BJ' },
      ]),
    );
  });

  it('offers to widen the mode when nobody matches', async () => {
    await renderSignedInApp('/book?topic=sti');
    await tapControl('Mode');
    await tapControl('Vidéo', 'radio');

    await tapControl('Voir les soignants');

    expect(await screen.findByText('Élargir ma recherche')).toBeOnTheScreen();
  });
});

describe('slot sheet', () => {
  it('warns before a booking that starts within 2 hours', async () => {
    await renderHeldSlot([buildSlot('2027-03-22T10:30:00Z')]);

    expect(screen.getByText(/vous ne pourrez plus annuler/)).toBeOnTheScreen();
  });

  it('says when the hold has expired', async () => {
    const app = await renderHeldSlot();

    await app.setPhoneTime('2027-03-22T09:10:00Z');

    expect(await screen.findByText(/ne vous est plus réservé/)).toBeOnTheScreen();
  });

  it('collapses a long day around the held time', async () => {
    await renderHeldSlot(
      [10, 11, 12, 13, 14, 15, 16].map((hour) => buildSlot(`2027-03-23T${hour}:30:00Z`)),
    );

    expect(screen.getAllByRole('radio', { name: /h.30/ })).toHaveLength(6);
  });

  it('shows only the remaining times after a 409', async () => {
    const { server } = await renderHeldSlot();
    server.setHandler('get', '/pros/{id}/slots', () => ({ slots: [AFTERNOON_SLOT] }));
    server.setHandler('post', '/bookings', () =>
      Promise.reject(new FakeHttpError(409, 'slot_unavailable')),
    );

    await tapControl(SUBMIT_LABEL);

    await screen.findByText(/Ce créneau n’est plus disponible/);
    await waitFor(() => expect(screen.queryAllByRole('radio', { name: /10.h.30/ }).length).toBe(0));
  });

  it('retries a failed request with the same booking id', async () => {
    const app = await renderHeldSlot();
    app.server.setHandler('post', '/bookings', () =>
      Promise.reject(new TypeError('connection reset')),
    );
    await tapControl(SUBMIT_LABEL);
    await screen.findByText(/Réessayez quand le réseau revient/);

    await tapControl(SUBMIT_LABEL);

    await waitFor(() => expect(listRequests(app, 'post', '/bookings')).toHaveLength(2));
    const [first, second] = listRequests(app, 'post', '/bookings');
    expect(second.body).toEqual(first.body);
  });

  it('confirms a request whose response was lost, after the next sync', async () => {
    const app = await renderHeldSlot();
    app.server.setHandler('post', '/bookings', ({ body }) => {
      setServerBookings(app, [buildBooking({ ...body, state: 'requested' })]);
      throw new TypeError('connection reset');
    });
    await tapControl(SUBMIT_LABEL);
    await waitFor(() => expect(listRequests(app, 'post', '/bookings')).toHaveLength(1));

    await app.syncNow();

    expect(await screen.findByText('Demande envoyée')).toBeOnTheScreen();
  });

  it('releases the hold when she leaves', async () => {
    const app = await renderHeldSlot();

    await tapControl('Retour');

    await waitFor(() =>
      expect(listRequests(app, 'delete', `/slots/${MORNING_SLOT.id}/hold`)).toHaveLength(1),
    );
  });

  it('schedules both reminders as soon as the request is made', async () => {
    const app = await renderHeldSlot();

    await tapControl(SUBMIT_LABEL);

    await waitFor(async () => expect(await app.services.push.listPending()).toHaveLength(2));
  });
});
