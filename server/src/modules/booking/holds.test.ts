import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, MINUTE_MS } from '../../shared/time.ts';
import { expireSlotHolds } from './holds.ts';

const server = setUpTestServer();
const { createProfessional, createSlot, getSlotRow, postBooking } = createBookingFactories(server);

function putHold(member, slotId) {
  return member.client.put(`/slots/${slotId}/hold`);
}

async function createHeldSlot() {
  const professional = await createProfessional();
  const slot = await createSlot(professional);
  const holder = await server.createUser();
  await putHold(holder, slot.id).expect(200);
  return { professional, slot, holder, otherMember: await server.createUser() };
}

describe('PUT /slots/:id/hold', () => {
  it('holds the slot for 5 minutes', async () => {
    const { slot } = await createHeldSlot();

    expect(await getSlotRow(slot.id)).toMatchObject({
      state: 'held',
      heldUntil: new Date('2027-03-22T09:05:00Z'),
    });
  });

  it.each([
    ['refuses another member 1 ms before the expiry', 5 * MINUTE_MS - 1, 409],
    ['accepts another member at the expiry', 5 * MINUTE_MS, 200],
  ])('%s', async (_description, elapsedMs, expectedStatus) => {
    const { slot, otherMember } = await createHeldSlot();
    server.clock.advanceBy(elapsedMs);

    expect((await putHold(otherMember, slot.id)).status).toBe(expectedStatus);
  });

  it('does not extend the hold on a retry', async () => {
    const { slot, holder } = await createHeldSlot();
    server.clock.advanceBy(MINUTE_MS);

    expect((await putHold(holder, slot.id)).body.heldUntil).toBe('2027-03-22T09:05:00.000Z');
  });

  it("reopens the member's previous slot", async () => {
    const { slot, holder } = await createHeldSlot();
    const nextSlot = await createSlot(await createProfessional());

    await putHold(holder, nextSlot.id);

    expect((await getSlotRow(slot.id)).state).toBe('open');
  });

  it('refuses a slot at its start', async () => {
    const { slot, holder } = await createHeldSlot();
    server.clock.setTime(slot.start);

    expect((await putHold(holder, slot.id)).body.error.code).toBe('slot_unavailable');
  });

  it('refuses an unknown slot', async () => {
    expect((await putHold(await server.createUser(), randomUUID())).status).toBe(409);
  });
});

describe('DELETE /slots/:id/hold', () => {
  it.each([
    ['reopens the slot for its holder', 'holder', 'open'],
    ["leaves another member's hold", 'otherMember', 'held'],
  ])('%s', async (_description, caller, expectedState) => {
    const fixture = await createHeldSlot();

    await fixture[caller].client.delete(`/slots/${fixture.slot.id}/hold`);

    expect((await getSlotRow(fixture.slot.id)).state).toBe(expectedState);
  });
});

describe('POST /bookings on a held slot', () => {
  it('keeps the slot held, without a timer', async () => {
    const { slot, holder } = await createHeldSlot();

    await postBooking(holder, slot.id);

    expect(await getSlotRow(slot.id)).toMatchObject({ state: 'held', heldUntil: null });
  });

  it('refuses another member during the hold', async () => {
    const { slot, otherMember } = await createHeldSlot();

    expect((await postBooking(otherMember, slot.id)).status).toBe(409);
  });

  it('accepts the holder after the expiry while the slot is free', async () => {
    const { slot, holder } = await createHeldSlot();
    server.clock.advanceBy(6 * MINUTE_MS);

    expect((await postBooking(holder, slot.id)).body.state).toBe('requested');
  });

  it('answers 409 after the expiry once another member holds the slot', async () => {
    const { slot, holder, otherMember } = await createHeldSlot();
    server.clock.advanceBy(6 * MINUTE_MS);
    await putHold(otherMember, slot.id);

    const response = await postBooking(holder, slot.id);

    expect([response.status, response.body.error.code]).toEqual([409, 'slot_unavailable']);
  });

  it('releases the hold when the member requests another slot', async () => {
    const { slot, holder, professional } = await createHeldSlot();
    const otherSlot = await createSlot(professional, { startsInMs: 2 * DAY_MS });

    await postBooking(holder, otherSlot.id);

    expect((await getSlotRow(slot.id)).state).toBe('open');
  });
});

describe('expireSlotHolds', () => {
  it.each([
    [5 * MINUTE_MS - 1, 'held'],
    [5 * MINUTE_MS, 'open'],
  ])('leaves a slot held %i ms ago as %s', async (elapsedMs, expectedState) => {
    const { slot } = await createHeldSlot();
    server.clock.advanceBy(elapsedMs);

    await expireSlotHolds(server.dependencies);

    expect((await getSlotRow(slot.id)).state).toBe(expectedState);
  });

  it('leaves a slot that a request holds', async () => {
    const { slot, holder } = await createHeldSlot();
    await postBooking(holder, slot.id);
    server.clock.advanceBy(10 * MINUTE_MS);

    await expireSlotHolds(server.dependencies);

    expect((await getSlotRow(slot.id)).state).toBe('held');
  });
});
