import { describe, expect, it } from 'vitest';

import { CARD_CODE, createCardFactories, OTHER_CARD_CODE } from '../../../test/cardFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { findCurrentCode } from './codes.ts';

const server = setUpTestServer();
const { createProfessional, createSharedCard, lookUpCard, replaceCode, shareCard, uploadCard } =
  createCardFactories(server);

const EARLIER = '2027-03-01T08:00:00.000Z';
const LATER = '2027-03-10T08:00:00.000Z';

describe.each([
  { name: 'a code on a tag over a first code', winner: { nfcWrittenAt: EARLIER }, loser: {} },
  {
    name: 'a replacement over a first code on a tag',
    winner: { replacedAt: EARLIER },
    loser: { nfcWrittenAt: LATER },
  },
  {
    name: 'the later of two replacements',
    winner: { replacedAt: LATER },
    loser: { replacedAt: EARLIER, nfcWrittenAt: LATER },
  },
])('sync keeps $name, whatever their updatedAt', ({ winner, loser }) => {
  it('when it arrives first', async () => {
    const member = await server.createUser();
    await uploadCard(member, winner, EARLIER);

    await uploadCard(member, { ...loser, cardCode: OTHER_CARD_CODE }, LATER);

    expect(await findCurrentCode(server.db, member.id)).toBe(CARD_CODE);
  });

  it('when it arrives second', async () => {
    const member = await server.createUser();
    await uploadCard(member, { ...loser, cardCode: OTHER_CARD_CODE }, LATER);

    await uploadCard(member, winner, EARLIER);

    expect(await findCurrentCode(server.db, member.id)).toBe(CARD_CODE);
  });
});

it.each([null, EARLIER])(
  'returns the stored card when two first codes both have nfcWrittenAt %s',
  async (nfcWrittenAt) => {
    const member = await server.createUser();
    await uploadCard(member, { nfcWrittenAt }, EARLIER);

    const result = await uploadCard(member, { cardCode: OTHER_CARD_CODE, nfcWrittenAt }, LATER);

    expect(result).toMatchObject({
      status: 'superseded',
      current: { data: { cardCode: CARD_CODE } },
    });
  },
);

it('applies a tag write to the same code', async () => {
  const member = await server.createUser();
  await uploadCard(member, { nfcWrittenAt: EARLIER }, EARLIER);

  expect((await uploadCard(member, { nfcWrittenAt: LATER }, LATER)).status).toBe('applied');
});

describe("an account that uploads another member's code", () => {
  async function shareCopiedCode() {
    const otherMember = await server.createUser();
    await uploadCard(otherMember);
    return shareCard(otherMember);
  }

  it('cannot share it', async () => {
    await uploadCard(await server.createUser());

    expect((await shareCopiedCode()).body.error.code).toBe('card_code_duplicated');
  });

  it('cannot share it after its owner replaced it', async () => {
    const { member } = await createSharedCard();
    await replaceCode(member);

    expect((await shareCopiedCode()).body.error.code).toBe('card_code_duplicated');
  });

  it("cannot share it after it lost a conflict between its owner's devices", async () => {
    const owner = await server.createUser();
    await uploadCard(owner, { cardCode: OTHER_CARD_CODE });
    await uploadCard(owner);

    expect((await shareCopiedCode()).body.error.code).toBe('card_code_duplicated');
  });

  it('is not returned by a lookup once the owner syncs, even if it uploaded first', async () => {
    await shareCopiedCode();

    await uploadCard(await server.createUser());

    expect((await lookUpCard(await createProfessional())).status).toBe(404);
  });

  it('does not stop the owner from sharing a new code', async () => {
    const { member } = await createSharedCard();
    await shareCopiedCode();

    await replaceCode(member);

    expect((await shareCard(member, OTHER_CARD_CODE)).status).toBe(200);
  });
});
