import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  buildBooking,
  buildSlot,
  listRequests,
  renderWithBookings,
  setServerBookings,
} from '@test/bookingFactories';
import { pickValue, START_TIME, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { saveDraft } from '@/stores/consultation/drafts';

function renderProApp(route, bookings = []) {
  return renderWithBookings(route, bookings, { role: 'pro' });
}

async function renderSlots(slots) {
  const app = await renderProApp('/day');
  app.server.setHandler('get', '/slots', () => ({ slots }));
  app.server.setHandler('delete', '/slots/{id}', () => undefined);
  await tapControl('Créneaux', 'tab');
  return app;
}

async function waitForSnackbar({ phone }) {
  await waitFor(() => expect(phone.listEvents('snackbar')).toHaveLength(1));
  return phone.listEvents('snackbar')[0];
}

describe('day', () => {
  it('lists twelve consultations', async () => {
    const bookings = Array.from({ length: 12 }, (_, index) =>
      buildBooking({ start: `2027-03-22T${10 + index}:00:00Z` }),
    );

    await renderProApp('/day', bookings);

    expect(await screen.findAllByText(/Infections/)).toHaveLength(12);
  });

  it('marks an ended consultation whose note is still a draft', async () => {
    const booking = buildBooking({ state: 'done', start: START_TIME, endedAt: START_TIME });
    const app = await renderProApp('/day', [booking]);

    await saveDraft(app.account.values, `note/${booking.id}`, 'Repos');

    expect(await screen.findByText('Note à partager')).toBeOnTheScreen();
  });

  it('says that the member is waiting', async () => {
    await renderProApp('/day', [buildBooking({ start: START_TIME, memberJoinedAt: START_TIME })]);

    expect(await screen.findByText('La personne vous attend')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('counts them on the tab', async () => {
    await renderProApp('/day', [
      buildBooking({ state: 'requested' }),
      buildBooking({ state: 'requested' }),
      buildBooking(),
    ]);

    expect(await screen.findByRole('tab', { name: 'Demandes, 2' })).toBeOnTheScreen();
  });

  it("names the member's language when it differs", async () => {
    const member = { displayName: '', ageBand: '25+', language: 'en' };

    await renderProApp('/requests', [buildBooking({ state: 'requested', member })]);

    expect(await screen.findByText(/Anglais/)).toBeOnTheScreen();
  });

  it('removes an accepted request', async () => {
    const booking = buildBooking({ state: 'requested' });
    const { server } = await renderProApp('/requests', [booking]);
    server.setHandler('patch', '/bookings/{id}', () => ({ ...booking, state: 'confirmed' }));

    await tapControl('Accepter');

    expect(await screen.findByText('Aucune demande en attente')).toBeOnTheScreen();
  });

  it('reloads the list when the request was withdrawn first', async () => {
    const app = await renderProApp('/requests', [buildBooking({ state: 'requested' })]);
    app.server.setHandler('patch', '/bookings/{id}', () => {
      setServerBookings(app, []);
      throw new FakeHttpError(409, 'invalid_transition');
    });

    await tapControl('Accepter');

    expect(await screen.findByText('Aucune demande en attente')).toBeOnTheScreen();
  });
});

describe('slots', () => {
  it('publishes a removed slot again on undo', async () => {
    const slot = buildSlot('2027-03-23T10:30:00Z', { mode: 'video' });
    const app = await renderSlots([slot]);
    await tapControl(/^Retirer le créneau/);

    (await waitForSnackbar(app)).action.onPress();

    await waitFor(() =>
      expect(listRequests(app, 'post', '/slots')).toMatchObject([
        { body: { starts: [slot.start], durationMin: 30, mode: 'video' } },
      ]),
    );
  });

  it('clears the selected day from midnight to midnight', async () => {
    const app = await renderSlots([
      buildSlot('2027-03-23T09:00:00Z'),
      buildSlot('2027-03-23T10:00:00Z'),
    ]);
    await tapControl('Retirer les créneaux libres du jour');

    await tapControl('Oui, retirer');

    await waitFor(() =>
      expect(listRequests(app, 'delete', '/slots')).toMatchObject([
        { query: { from: '2027-03-23T00:00:00.000Z', to: '2027-03-24T00:00:00.000Z' } },
      ]),
    );
  });
});

describe('slot editor', () => {
  it('explains a past day beside the field', async () => {
    await renderProApp('/add-slots');

    await pickValue('Jour,', '2027-03-21');

    expect(await screen.findByText('Ce jour est déjà passé.')).toBeOnTheScreen();
  });

  it('reports the slots that were skipped', async () => {
    const app = await renderProApp('/add-slots');
    app.server.setHandler('post', '/slots', () => ({ publishedCount: 58, skippedCount: 2 }));
    await tapControl('Chaque semaine', 'tab');

    await tapControl('Publier 60 créneaux');

    expect((await waitForSnackbar(app)).text).toMatch(/^58 créneaux publiés. 2 ignorés/);
  });

  it('stays open when the server refuses an overlap', async () => {
    const { server } = await renderProApp('/add-slots');
    server.setHandler('post', '/slots', () =>
      Promise.reject(new FakeHttpError(409, 'slot_overlap')),
    );

    await tapControl('Publier 1 créneau');

    expect(await screen.findByText('Vous avez déjà un créneau à cette heure.')).toBeOnTheScreen();
  });
});
