import { listRequests } from '@test/bookingFactories';
import {
  BOOKING_ID,
  buildRoomBooking,
  buildRoomMessage,
  buildRoomMessages,
  createRoomApp,
  DONE_FIELDS,
} from '@test/consultationFactories';
import { waitFor } from '@testing-library/react-native';

import { IDLE_TIMEOUT_MS } from '@/lib/consultation/roomSocket';

import { findListedBooking, storeBooking } from '../booking/bookingCache';
import { TYPING_TIMEOUT_MS } from './presenceStore';
import { cacheRoom } from './roomCache';
import { createRoomStore } from './roomStore';

const closeFunctions = [];
afterEach(() => {
  closeFunctions.splice(0).forEach((close) => close());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function connectRoom(app) {
  const room = createRoomStore(
    { ...app.runtime, account: app.account, bookingId: BOOKING_ID },
    jest.fn(),
  );
  closeFunctions.push(room.openRoom());
  await waitFor(() => expect(room.getState().status).toBe('connected'));
  return room;
}

/** Returns a connected room whose timers are fake. */
async function openRoom(options = {}) {
  const { app, echoRoom } = await createRoomApp(options);
  const room = await connectRoom(app);
  jest.useFakeTimers();
  room.restartConnection();
  await jest.advanceTimersByTimeAsync(0);
  echoRoom.receivedEvents.length = 0;
  return { app, echoRoom, room };
}

describe('reconnection', () => {
  it('asks only for the messages after the last one received', async () => {
    const { echoRoom } = await openRoom({ messages: buildRoomMessages(3) });

    echoRoom.closeSocket(1012);
    await jest.advanceTimersByTimeAsync(1000);

    expect(echoRoom.receivedEvents).toMatchObject([{ type: 'join', afterSequence: 3 }]);
  });

  it('resends unacknowledged messages in order', async () => {
    const { echoRoom, room } = await openRoom();
    echoRoom.isResponsive = false;
    await room.sendMessage('Un');
    await room.sendMessage('Deux');

    echoRoom.isResponsive = true;
    echoRoom.closeSocket();
    await jest.advanceTimersByTimeAsync(1000);

    expect(echoRoom.messages.map(({ body }) => body)).toEqual(['Un', 'Deux']);
  });

  it('doubles its delay after each failure, up to 20 s', async () => {
    const { echoRoom } = await openRoom();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const delaysSeconds = [];

    for (let attemptCount = 1; attemptCount <= 6; attemptCount += 1) {
      const closedAtMs = Date.now();
      echoRoom.closeSocket();
      while (echoRoom.receivedEvents.length < attemptCount) {
        await jest.advanceTimersByTimeAsync(1000);
      }
      delaysSeconds.push((Date.now() - closedAtMs) / 1000);
    }

    expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 20]);
  });

  it('treats a socket without heartbeats as dropped', async () => {
    const { room } = await openRoom();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(room.getState().status).toBe('disconnected');
  });

  it('shows a message once when it is received twice', async () => {
    const { echoRoom, room } = await openRoom({ messages: [buildRoomMessage(1)] });

    echoRoom.sendEvent({ type: 'message', ...buildRoomMessage(1) });

    expect(room.getState().messages).toEqual([buildRoomMessage(1)]);
  });

  it('asks again for a message that is missing before the last one', async () => {
    const { echoRoom } = await openRoom({ messages: [buildRoomMessage(1)] });
    echoRoom.sendEvent({ type: 'message', ...buildRoomMessage(3) });

    echoRoom.closeSocket();
    await jest.advanceTimersByTimeAsync(1000);

    expect(echoRoom.receivedEvents).toMatchObject([{ type: 'join', afterSequence: 1 }]);
  });
});

describe('typing', () => {
  it('sends one event for a burst of keystrokes', async () => {
    const { echoRoom, room } = await openRoom();

    room.presence.reportTyping();
    room.presence.reportTyping();

    expect(echoRoom.receivedEvents).toEqual([{ type: 'typing' }]);
  });

  it("clears the peer's indicator after a timeout", async () => {
    const { echoRoom, room } = await openRoom();
    echoRoom.sendEvent({ type: 'typing' });

    await jest.advanceTimersByTimeAsync(TYPING_TIMEOUT_MS);

    expect(room.presence.getState().isPeerTyping).toBe(false);
  });
});

describe('a transcript longer than the offline copy', () => {
  const MESSAGES = buildRoomMessages(350);

  async function reopenRoom() {
    const { app } = await createRoomApp({ messages: MESSAGES });
    await cacheRoom(app.account.values, {
      booking: buildRoomBooking(),
      messages: MESSAGES,
      omittedCount: 0,
    });
    return { app, room: await connectRoom(app) };
  }

  it('is not downloaded again on opening', async () => {
    const { app } = await reopenRoom();

    expect(listRequests(app, 'get', '/consultations')).toMatchObject([
      { query: { afterSequence: '350' } },
    ]);
  });

  it('loads its earlier messages on request', async () => {
    const { room } = await reopenRoom();

    await room.loadEarlierMessages();

    expect(room.getState()).toMatchObject({ messages: MESSAGES, omittedCount: 0 });
  });
});

describe('after the end', () => {
  it('copies the state and the note into the stored list, without a sync', async () => {
    const { app, echoRoom } = await createRoomApp();
    await storeBooking(app.account, buildRoomBooking());
    await connectRoom(app);

    echoRoom.sendEvent({ type: 'session_end', booking: buildRoomBooking(DONE_FIELDS) });
    echoRoom.sendEvent({ type: 'note', note: 'Repos' });

    await waitFor(() =>
      expect(findListedBooking(app.account.values, BOOKING_ID)).toMatchObject({
        state: 'done',
        note: 'Repos',
      }),
    );
  });

  it('retries a note whose upload failed, on the next heartbeat', async () => {
    const { app, echoRoom, room } = await openRoom({ role: 'pro', booking: DONE_FIELDS });
    app.server.setHandler('put', '/consultations/{bookingId}/note', () =>
      Promise.reject(new TypeError('connection reset')),
    );
    await room.shareNote('Repos');
    await jest.advanceTimersByTimeAsync(1000);
    app.server.setHandler('put', '/consultations/{bookingId}/note', ({ body }) => ({
      ...echoRoom.booking,
      note: body.text,
    }));

    echoRoom.sendEvent({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(room.getState().booking.note).toBe('Repos');
  });
});

describe('in the background', () => {
  it.each([
    ['keeps the socket of a running consultation', {}, 1],
    ['closes the socket of an ended consultation', DONE_FIELDS, 0],
  ])('%s', async (_name, booking, expectedMessageCount) => {
    const { app, echoRoom, room } = await openRoom({ booking });
    app.phone.setSwitch('app', 'background');

    echoRoom.sendEvent({ type: 'heartbeat' });
    echoRoom.sendEvent({ type: 'message', ...buildRoomMessage(1) });

    expect(room.getState().messages).toHaveLength(expectedMessageCount);
  });
});
