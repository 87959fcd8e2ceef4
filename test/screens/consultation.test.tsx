import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { setServerBookings } from '@test/bookingFactories';
import {
  BOOKING_ID,
  buildRoomBooking,
  buildRoomMessage,
  buildRoomMessages,
  createRoomApp,
  DONE_FIELDS,
  renderRoom,
  ROOM_ROUTE,
  sendChatMessage,
} from '@test/consultationFactories';
import { tapControl, typeText } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

describe('the chat', () => {
  it('shows a waiting state until the professional arrives', async () => {
    const { receiveEvent } = await renderRoom({ booking: { proJoinedAt: null } });
    await screen.findByText(/Akossiwa Mensah n’est pas encore là/);

    await receiveEvent({ type: 'booking', booking: buildRoomBooking() });

    expect(await screen.findByText('Prenez votre temps')).toBeOnTheScreen();
  });

  it('keeps the token out of the socket URL', async () => {
    const { echoRoom } = await renderRoom();

    expect(echoRoom.urls).toEqual([`wss://api.karite.test/ws?bookingId=${BOOKING_ID}`]);
  });

  it.each([
    [false, /Bonjour.*En attente$/],
    [true, /Bonjour.*Envoyé$/],
  ])(
    'marks a message as sent only after its ack (acknowledged: %s)',
    async (isResponsive, expectedLabel) => {
      const { echoRoom } = await renderRoom();
      echoRoom.isResponsive = isResponsive;

      await sendChatMessage('Bonjour');

      expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('shows the thread and the pending message after an offline restart', async () => {
    const { app } = await renderRoom({ messages: [buildRoomMessage(1)] });
    await app.setSwitch('network', 'offline');
    await sendChatMessage('Bonjour');

    await app.restartProcess();
    await app.renderRoute(ROOM_ROUTE);

    expect(await screen.findAllByLabelText(/Message 1|Bonjour.*En attente$/)).toHaveLength(2);
  });

  it('keeps an unsent draft across a restart', async () => {
    const { app } = await renderRoom();
    await typeText('Votre message', 'Je voulais dire');

    await app.setSwitch('app', 'background');
    await app.restartProcess();
    await app.renderRoute(ROOM_ROUTE);

    expect(await screen.findByDisplayValue('Je voulais dire')).toBeOnTheScreen();
  });

  it('keeps the text in the composer when the disk is full', async () => {
    const { app } = await renderRoom();
    await app.setSwitch('storage', 'full');

    await typeText('Votre message', 'Bonjour');
    await tapControl('Envoyer');

    await screen.findByText(/Libérez de la place/);
    expect(screen.getByLabelText('Votre message')).toHaveDisplayValue('Bonjour');
  });

  it.each([
    [1990, 'Encore 10 caractères'],
    [2001, '1 caractère de trop'],
  ])('counts a text of %i characters', async (length, expectedText) => {
    await renderRoom();

    await typeText('Votre message', 'a'.repeat(length));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(2001)],
  ])('does not send a %s text', async (_name, text) => {
    await renderRoom();

    await typeText('Votre message', text);

    expect(screen.getByRole('button', { name: 'Envoyer' })).toBeDisabled();
  });

  it('separates days', async () => {
    const messages = [
      buildRoomMessage(1, { sentAt: '2027-03-21T23:59:00.000Z' }),
      buildRoomMessage(2),
      buildRoomMessage(3),
    ];

    await renderRoom({ messages });

    expect(await screen.findAllByText(/^(Hier|Aujourd’hui)$/)).toHaveLength(2);
  });

  it('renders only the latest of 2,000 messages', async () => {
    await renderRoom({ messages: buildRoomMessages(2000) });

    await screen.findByText('Message 2000');
    expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(50);
  });

  it('does not join the room while the app is locked', async () => {
    const { app, echoRoom } = await createRoomApp();
    await app.runtime.lock.storePin('2580');
    app.runtime.lock.lockApp();

    await app.renderRoute(ROOM_ROUTE);
    await app.syncNow();

    expect(echoRoom.urls).toEqual([]);
  });

  it('says when a room that is not open yet will open', async () => {
    const { app } = await createRoomApp({ booking: { start: '2027-03-23T10:30:00.000Z' } });

    await app.renderRoute(ROOM_ROUTE);

    expect(await screen.findByText(/entrer demain à 10\sh\s20/)).toBeOnTheScreen();
  });

  it('returns to Sign-in when the token is revoked', async () => {
    const { app, echoRoom } = await renderRoom();
    app.server.setHandler('get', '/consultations/{bookingId}', () => {
      throw new FakeHttpError(401, 'unauthorized');
    });

    echoRoom.closeSocket(4401);

    await waitFor(() => expect(app.runtime.session.getState().status).toBe('signedOut'));
  });
});

describe('the end', () => {
  it('removes the composer', async () => {
    const { receiveEvent } = await renderRoom();

    await receiveEvent({ type: 'session_end', booking: buildRoomBooking(DONE_FIELDS) });

    await screen.findByText('Consultation terminée');
    expect(screen.queryByLabelText('Votre message')).toBeNull();
  });

  it('opens the note that the professional drafted before a restart', async () => {
    const { app } = await renderRoom({ role: 'pro' });
    await tapControl('Note');
    await typeText('Vos conseils', 'Repos');
    await screen.findByText('Brouillon enregistré');
    await app.restartProcess();
    await app.renderRoute(ROOM_ROUTE);

    await tapControl('Terminer');
    await tapControl('Oui, terminer');

    expect(await screen.findByDisplayValue('Repos')).toBeOnTheScreen();
  });

  it("opens the note editor from the booking's detail", async () => {
    const { app, echoRoom } = await createRoomApp({ role: 'pro', booking: DONE_FIELDS });
    setServerBookings(app, [echoRoom.booking]);
    await app.syncNow();
    await app.renderRoute(`/bookings/${BOOKING_ID}`);

    await tapControl('Écrire la note');

    expect(await screen.findByLabelText('Vos conseils')).toBeOnTheScreen();
  });

  it('says that a started consultation was interrupted by a suspension', async () => {
    const { receiveEvent } = await renderRoom();
    const fields = { ...DONE_FIELDS, state: 'cancelled', reason: 'pro_unavailable' };

    await receiveEvent({ type: 'session_end', booking: buildRoomBooking(fields) });

    expect(await screen.findByText('La consultation a été interrompue')).toBeOnTheScreen();
  });

  it('sends a note shared offline when the network returns', async () => {
    const { app, echoRoom } = await renderRoom({ role: 'pro', booking: DONE_FIELDS });
    await app.setSwitch('network', 'offline');
    await tapControl('Écrire la note');
    await typeText('Vos conseils', 'Repos');
    await tapControl('Partager la note');
    await screen.findByText('En attente du réseau');

    await app.setSwitch('network', 'online');

    await screen.findByText('Partagée');
    expect(echoRoom.booking.note).toBe('Repos');
  });
});

describe('the call', () => {
  async function startVideoCall() {
    await tapControl('Appel vidéo ou audio');
    await tapControl(/^Avec la vidéo/);
  }

  it('is not offered in a chat consultation', async () => {
    await renderRoom();

    await screen.findByLabelText('Votre message');
    expect(screen.queryByRole('button', { name: 'Appel vidéo ou audio' })).toBeNull();
  });

  it('offers the system settings after a denied permission', async () => {
    const { app } = await renderRoom({ booking: { mode: 'video' } });
    await app.setSwitch('microphone', 'denied');
    await startVideoCall();

    await tapControl('Ouvrir les réglages');

    await waitFor(() => expect(app.phone.listEvents('systemSettings')).toHaveLength(1));
  });

  it('stops capturing when the app locks', async () => {
    const { app } = await renderRoom({ booking: { mode: 'video' } });
    await act(() => app.runtime.lock.storePin('2580'));
    await startVideoCall();
    await screen.findByRole('button', { name: 'Raccrocher' });

    await act(async () => app.runtime.lock.lockApp());

    expect(app.phone.listEvents('trackStopped')).toEqual(['audio', 'video']);
  });
});
