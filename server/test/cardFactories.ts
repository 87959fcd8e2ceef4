import { SINGLETON_RECORD_ID } from '../src/shared/records.ts';
import { createBookingFactories } from './bookingFactories.ts';
import { buildMutation, uploadMutations } from './recordFactories.ts';
import type { setUpTestServer } from './testServer.ts';

type TestServer = ReturnType<typeof setUpTestServer>;
type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

export const CARD_CODE = 'K7MP4XTA9HRW';
export const OTHER_CARD_CODE = 'CDEF3467GHJN';

export function createCardFactories(server: TestServer) {
  const { createProfessional } = createBookingFactories(server);

  /** Returns the result of the mutation. */
  async function uploadCard(
    member: TestUser,
    fields = {},
    updatedAt = server.clock.now().toISOString(),
  ) {
    const data = { cardCode: CARD_CODE, nfcWrittenAt: null, ...fields };
    const mutation = buildMutation({
      type: 'healthCard',
      id: SINGLETON_RECORD_ID,
      data,
      updatedAt,
    });
    return (await uploadMutations(member, mutation)).results[0];
  }

  function shareCard(member: TestUser, cardCode = CARD_CODE) {
    return member.client.put('/me/card-share').send({ cardCode });
  }

  return {
    createProfessional,
    uploadCard,
    shareCard,
    async createSharedCard() {
      const member = await server.createUser();
      await uploadCard(member);
      await shareCard(member).expect(200);
      return { member, professional: await createProfessional() };
    },
    replaceCode: (member: TestUser) =>
      uploadCard(member, {
        cardCode: OTHER_CARD_CODE,
        replacedAt: server.clock.now().toISOString(),
      }),
    lookUpCard: (caller: TestUser, cardCode: unknown = CARD_CODE) =>
      caller.client.post('/card-lookups').send({ cardCode }),
    getSharing: async (member: TestUser) => (await member.client.get('/me/card-share')).body,
  };
}
