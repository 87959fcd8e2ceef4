import { describe, expect, it } from 'vitest';

import { createRecordingChatModel } from '../../../dev/fakes/recordingChatModel.ts';
import {
  CONDOM_FILES,
  getReply,
  postQuestion,
  startModelStub,
} from '../../../test/assistantFactories.ts';
import { importFiles } from '../../../test/contentFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { cardCodes } from '../card/tables.ts';
import { createChatModel } from './chatModel.ts';
import { INSTRUCTIONS, REGIONAL_CONTEXT } from './prompt.ts';

const server = setUpTestServer();

function installModel(reply: string | null = 'Oui.') {
  const model = createRecordingChatModel(reply);
  server.dependencies.chatModel = model;
  return model;
}

describe('without a model', () => {
  it('replies with the best passage, as plain text, and its article', async () => {
    await importFiles(server, CONDOM_FILES);

    expect(await getReply(await server.createUser(), 'ou ranger la capote')).toEqual({
      kind: 'library',
      emergencyCategory: null,
      heading: 'Le ranger',
      body: '• À l’ombre.\n• Au sec.',
      disclaimer: 'Ceci ne remplace pas un avis médical.',
      articles: [{ id: 'condoms', title: 'Le préservatif' }],
    });
  });

  it("replies in the request's language, which may be newer than the profile's", async () => {
    await importFiles(server, CONDOM_FILES);

    const reply = await getReply(await server.createUser(), 'condom', { language: 'en' });

    expect(reply.body).toBe('They stop infections.');
  });

  it('finds an article that was imported after the index was built', async () => {
    const member = await server.createUser();
    await getReply(member, 'capote');
    await importFiles(server, CONDOM_FILES);
    server.clock.setTime('2027-03-22T09:01:00.000Z');

    expect((await getReply(member, 'capote')).kind).toBe('library');
  });

  it.each([
    ['Qui a gagné le match ?', 'noAnswer'],
    ['Bonjour !', 'greeting'],
    ['Quelle dose de quinine ?', 'doseReferral'],
    ['je veux mourir', 'emergency'],
  ])('answers "%s" with the kind %s and the disclaimer', async (question, kind) => {
    await importFiles(server, CONDOM_FILES);

    expect(await getReply(await server.createUser(), question)).toMatchObject({
      kind,
      disclaimer: expect.stringContaining('avis médical'),
    });
  });
});

describe('with a model', () => {
  it('sends the endpoint exactly the instructions, context, passages and redacted turns', async () => {
    const stub = await startModelStub();
    server.dependencies.chatModel = createChatModel({ ...stub.config, MODEL_API_KEY: 'secret' });
    await importFiles(server, CONDOM_FILES);
    const member = await server.createUser({
      displayName: 'Aïcha',
      country: 'BF',
      ageBand: '20-24',
    });
    await server.db.insert(cardCodes).values({ userId: member.id, cardCode: 'ACDE3467FGHJ' });
    await getReply(member, 'Moi c’est aicha, +226 70 12 34 56, aicha@example.org');
    await getReply(member, 'mon mari me frappe');

    await postQuestion(member, 'acde-3467-fghj : où ranger la capote ?').set(
      'X-Forwarded-For',
      '203.0.113.9',
    );

    const systemPrompt = [
      INSTRUCTIONS,
      `Country: Burkina Faso, where the local health centre is the "CSPS". ${REGIONAL_CONTEXT}`,
      'Language of the answer: French, with "vous".',
      'Age band: 20 to 24.',
      'Library passages:',
      '## Le ranger\n• À l’ombre.\n• Au sec.',
    ].join('\n\n');
    expect(stub.requests.at(-1)).toEqual({
      method: 'POST',
      url: '/v1/chat/completions',
      headers: {
        host: new URL(stub.config.MODEL_URL).host,
        authorization: 'Bearer secret',
        'content-type': 'application/json',
        'content-length': expect.stringMatching(/^\d+$/),
        connection: 'keep-alive',
        accept: '*/*',
        'accept-language': '*',
        'accept-encoding': expect.stringContaining('gzip'),
        'sec-fetch-mode': 'cors',
        'user-agent': 'node',
      },
      body: {
        model: 'local',
        temperature: 0.2,
        max_tokens: 350,
        messages: [
          { role: 'system', content: systemPrompt },
          { role: 'user', content: 'Moi c’est [removed], [removed], [removed]' },
          { role: 'assistant', content: 'Oui.' },
          { role: 'user', content: '[removed] : où ranger la capote ?' },
        ],
      },
    });
  });

  it("returns the model's text with the articles that it was given", async () => {
    installModel('**Oui**, toujours.');
    await importFiles(server, CONDOM_FILES);

    expect(await getReply(await server.createUser(), 'capote')).toMatchObject({
      kind: 'model',
      body: 'Oui, toujours.',
      disclaimer: expect.stringContaining('avis médical'),
      articles: [{ id: 'condoms' }],
    });
  });

  it('gives a follow-up the passages of the previous question', async () => {
    const model = installModel();
    await importFiles(server, CONDOM_FILES);
    const member = await server.createUser();
    await getReply(member, 'capote');

    await getReply(member, 'Et pourquoi ?');

    expect(model.calls[1][0].content).toContain('Il protège des infections.');
  });

  it.each(['heavy bleeding pregnant', 'Combien de comprimés de paracétamol ?'])(
    'does not call it for "%s"',
    async (question) => {
      const model = installModel();

      await getReply(await server.createUser(), question);

      expect(model.calls).toEqual([]);
    },
  );

  it('withholds an earlier turn that was an emergency only because she is pregnant', async () => {
    const model = installModel();
    const member = await server.createUser();
    await getReply(member, 'j’ai mal au ventre', { isPregnant: true });

    await getReply(member, 'capote');

    expect(model.calls[0].slice(1)).toEqual([{ role: 'user', content: 'capote' }]);
  });

  it('replaces a reply that contains a dose by the referral', async () => {
    installModel('Prenez 500 mg.');

    expect(await getReply(await server.createUser(), 'capote')).toMatchObject({
      kind: 'doseReferral',
      body: expect.not.stringContaining('500'),
    });
  });

  it.each([
    ['fails', null],
    ['is blank', ' '],
    ['holds NUL', 'a\0'],
    ['is too long', 'a'.repeat(2001)],
  ])('falls back on the library when the reply %s', async (_description, modelReply) => {
    installModel(modelReply);
    await importFiles(server, CONDOM_FILES);

    expect((await getReply(await server.createUser(), 'capote')).kind).toBe('library');
  });

  it.each(['Un préservatif.', null])(
    'logs the call without its text when the reply is %s',
    async (modelReply) => {
      installModel(modelReply);
      const member = await server.createUser();

      await getReply(member, 'capote');

      const log = server.logLines.join('');
      expect(log).toContain('model call');
      expect(log).not.toMatch(new RegExp(`capote|préservatif|${member.id}`));
    },
  );
});
