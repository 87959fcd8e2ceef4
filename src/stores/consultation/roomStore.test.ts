import {
  BOOKING_ID,
  buildRoomMessage,
  buildRoomMessages,
  createRoomApp,
} from '@test/consultationFactories';
import { waitFor } from '@testing-library/react-native';

import { IDLE_TIMEOUT_MS } from '@/lib/consultation/roomSocket';

import { TYPING_TIMEOUT_MS } from './presenceStore';
import { createRoomStore } from './roomStore';

const closeFunctions = [];
afterEach(() => {
  closeFunctions.splice(0).forEach((close) => close());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns a connected room whose timers are fake. */
async function openRoom(options = {}) {
  const { app, echoRoom } = await createRoomApp(options);
  const room = createRoomStore(
    { ...app.runtime, account: app.account, bookingId: BOOKING_ID },
    jest.fn(),
  );
  closeFunctions.push(room.open());
  await waitFor(() => expect(room.getState().status).toBe('connected'));
  jest.useFakeTimers();
  room.reconnect();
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
