import { describe, expect, it } from 'vitest';

import { createBookingFactories } from '../../../test/bookingFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, HOUR_MS } from '../../shared/time.ts';

const server = setUpTestServer();
const { createProfessional, createSlot, createRequestedBooking } = createBookingFactories(server);

async function listProfessionals(filter = {}) {
  const { client } = await server.createUser();
  return (await client.get('/pros').query(filter).expect(200)).body.professionals;
}

async function listSlotIds(member, professional, filter = {}) {
  const { body } = await member.client.get(`/pros/${professional.id}/slots`).query(filter);
  return body.slots.map(({ id }) => id);
}

describe('GET /pros', () => {
  it('gives the specialty, languages and next free time', async () => {
    const professional = await createProfessional({ languages: ['fr', 'en'] });
    await createRequestedBooking({ professional, startsInMs: HOUR_MS });
    await createSlot(professional, { startsInMs: 2 * DAY_MS });
    await createSlot(professional, { startsInMs: DAY_MS });

    expect(await listProfessionals()).toEqual([
      {
        id: professional.id,
        displayName: 'Akossiwa Mensah',
        specialty: 'midwife',
        languages: ['fr', 'en'],
        nextSlotStart: '2027-03-23T09:00:00.000Z',
      },
    ]);
  });

  it.each([
    [{ topic: 'sti', mode: 'video', country: 'BJ' }, 1],
    [{ topic: 'prenatal' }, 0],
    [{ mode: 'chat' }, 0],
    [{ country: 'TG' }, 0],
  ])('matches %o with %i professional', async (filter, expectedCount) => {
    await createSlot(await createProfessional({ topics: ['sti'], countries: ['BF', 'BJ'] }), {
      mode: 'video',
    });

    expect(await listProfessionals(filter)).toHaveLength(expectedCount);
  });

  it('puts the soonest first', async () => {
    await createSlot(await createProfessional({ displayName: 'Later' }), {
      startsInMs: 2 * DAY_MS,
    });
    await createSlot(await createProfessional({ displayName: 'Sooner' }));

    expect(await listProfessionals()).toMatchObject([
      { displayName: 'Sooner' },
      { displayName: 'Later' },
    ]);
  });

  it('leaves out a professional whose slots are past', async () => {
    const slot = await createSlot(await createProfessional());
    server.clock.setTime(slot.start);

    expect(await listProfessionals()).toEqual([]);
  });

  it('answers 400 to an unknown country', async () => {
    const { client } = await server.createUser();

    expect((await client.get('/pros?country=FR')).status).toBe(400);
  });
});

describe('GET /pros/:id/slots', () => {
  it('filters by mode', async () => {
    const professional = await createProfessional();
    await createSlot(professional, { mode: 'chat' });
    const videoSlot = await createSlot(professional, { mode: 'video', startsInMs: HOUR_MS });

    expect(await listSlotIds(await server.createUser(), professional, { mode: 'video' })).toEqual([
      videoSlot.id,
    ]);
  });

  it('shows a held slot only to its holder', async () => {
    const professional = await createProfessional();
    const slot = await createSlot(professional);
    const holder = await server.createUser();
    await holder.client.put(`/slots/${slot.id}/hold`);

    expect(await listSlotIds(holder, professional)).toEqual([slot.id]);
    expect(await listSlotIds(await server.createUser(), professional)).toEqual([]);
  });
});
