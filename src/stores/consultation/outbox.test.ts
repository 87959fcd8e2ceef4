import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  BOOKING_ID,
  buildRoomBooking,
  buildRoomMessages,
  createRoomApp,
} from '@test/consultationFactories';
import { START_TIME } from '@test/renderApp';
import { waitFor } from '@testing-library/react-native';

import { findDraft, saveDraft } from './drafts';
import { enqueueMessage, OUTBOX, OutboxFullError } from './outbox';
import { registerOpenRoom, startPendingDelivery } from './pendingDelivery';
import { enqueueNote } from './pendingNotes';
import { cacheRoom } from './roomCache';

/** Three bytes per character in UTF-8, the most that one code unit takes. */
const LARGEST_BODY = '語'.repeat(2000);

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

async function createOutbox() {
  const { app, echoRoom } = await createRoomApp();
  const refusals = [];
  return {
    app,
    echoRoom,
    refusals,
    queueMessage: (body: string) =>
      enqueueMessage(app.account.values, {
        id: crypto.randomUUID(),
        bookingId: BOOKING_ID,
        body,
        sentAt: START_TIME,
      }),
    startDelivery: () =>
      stopFunctions.push(
        startPendingDelivery(app.account, app.runtime.connection, (kind) => refusals.push(kind)),
      ),
  };
}

function fillOutbox(queueMessage) {
  return Promise.allSettled(Array.from({ length: 100 }, () => queueMessage(LARGEST_BODY)));
}

describe('delivery outside the room', () => {
  it('makes no request when nothing is pending', async () => {
    const { app, startDelivery } = await createOutbox();

    startDelivery();
    await app.syncNow();

    expect(app.server.requests.filter(({ path }) => path.startsWith('/consultations'))).toEqual([]);
  });

  it('sends the queue in order after a restart', async () => {
    const { app, echoRoom, queueMessage, startDelivery } = await createOutbox();
    const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    await Promise.all(bodies.map(queueMessage));
    await app.restartProcess();

    startDelivery();

    await waitFor(() => expect(echoRoom.messages.map(({ body }) => body)).toEqual(bodies));
  });

  it('takes over when the room closes', async () => {
    const { app, echoRoom, queueMessage, startDelivery } = await createOutbox();
    startDelivery();
    const closeRoom = registerOpenRoom(app.account, BOOKING_ID);
    await queueMessage('Bonjour');

    closeRoom();

    await waitFor(() => expect(echoRoom.messages).toHaveLength(1));
  });

  it('reports a message whose booking is gone, and keeps it as not delivered', async () => {
    const { app, refusals, queueMessage, startDelivery } = await createOutbox();
    app.server.setHandler('put', '/consultations/{bookingId}/messages', () => {
      throw new FakeHttpError(404, 'not_found');
    });
    await queueMessage('Bonjour');

    startDelivery();

    await waitFor(() => expect(refusals).toEqual(['message']));
    expect(app.account.values.getValue(OUTBOX)).toMatchObject([
      { body: 'Bonjour', pending: false },
    ]);
  });

  it('sends a pending note', async () => {
    const { app, echoRoom, startDelivery } = await createOutbox();
    await enqueueNote(app.account.values, { bookingId: BOOKING_ID, text: 'Repos' });

    startDelivery();

    await waitFor(() => expect(echoRoom.booking.note).toBe('Repos'));
  });

  it('reports a refused note, and keeps it as a draft', async () => {
    const { app, refusals, startDelivery } = await createOutbox();
    app.server.setHandler('put', '/consultations/{bookingId}/note', () => {
      throw new FakeHttpError(409, 'note_locked');
    });
    await enqueueNote(app.account.values, { bookingId: BOOKING_ID, text: 'Repos' });

    startDelivery();

    await waitFor(() => expect(refusals).toEqual(['note']));
    expect(findDraft(app.account.values, `note/${BOOKING_ID}`)).toBe('Repos');
  });
});

describe('storage limits', () => {
  it('refuses a message when the outbox is full', async () => {
    const { queueMessage } = await createOutbox();
    await fillOutbox(queueMessage);

    await expect(queueMessage(LARGEST_BODY)).rejects.toThrow(OutboxFullError);
  });

  it('keeps a full outbox, cache and drafts under 1.2 MB together', async () => {
    const { app, queueMessage } = await createOutbox();
    const messages = buildRoomMessages(200, { body: LARGEST_BODY });

    await fillOutbox(queueMessage);
    for (let index = 0; index < 20; index += 1) {
      await cacheRoom(app.account.values, {
        booking: buildRoomBooking({ id: `${index}` }),
        messages,
      });
      await saveDraft(app.account.values, `note/${index}`, LARGEST_BODY.repeat(100));
    }

    const { disk } = app.phone;
    expect([...disk.keys()].map((key) => disk.get(key)).join('').length).toBeLessThan(1_200_000);
  });
});
