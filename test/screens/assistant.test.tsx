import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { buildPregnancy } from '@test/pregnancyFactories';
import { createTestApp, START_TIME, tapControl, typeText } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getThreadStore } from '@/stores/assistant/threadStore';

const GUIDANCE = 'Allez tout de suite au centre de santé le plus proche.';
const REPLY = {
  kind: 'library',
  emergencyCategory: null,
  body: 'Il protège des infections.',
  disclaimer: 'Ceci ne remplace pas un avis médical.',
  articles: [{ id: 'condoms', title: 'Le préservatif' }],
};

async function renderAssistant(getReply = async () => REPLY) {
  const app = createTestApp();
  const turns = [];
  app.server.setHandler('get', '/ai/messages', () => ({ turns }));
  app.server.setHandler('delete', '/ai/messages', () => void turns.splice(0));
  app.server.setHandler('post', '/ai/messages', async ({ body: { id, body } }) => {
    turns.push({ id, body, sentAt: START_TIME, reply: await getReply() });
    return turns.at(-1);
  });
  await app.signIn();
  await app.renderRoute('/assistant');
  return { app, turns };
}

async function askQuestion(question = 'capote') {
  await typeText('Votre question', question);
  await tapControl('Envoyer');
  await screen.findByText(question);
}

async function renderAnsweredQuestion() {
  const rendered = await renderAssistant();
  await askQuestion();
  await screen.findByText(REPLY.body);
  return rendered;
}

async function renderAwaitedReply() {
  let resolveReply;
  const rendered = await renderAssistant(() => new Promise((resolve) => (resolveReply = resolve)));
  await askQuestion();
  await waitFor(() => expect(resolveReply).toBeDefined());
  return { ...rendered, releaseReply: () => act(async () => resolveReply(REPLY)) };
}

async function clearThread() {
  await tapControl('Effacer la conversation');
  await tapControl('Oui, tout effacer');
}

it('asks a guest to sign in', async () => {
  const app = createTestApp();
  await app.continueAsGuest();

  await app.renderRoute('/assistant');

  expect(await screen.findByText(/^Avec un compte/)).toBeOnTheScreen();
});

describe('a question', () => {
  it('is sent by a tap on a suggestion', async () => {
    const { turns } = await renderAssistant();

    await tapControl(/Quelle contraception/);

    await screen.findByText(REPLY.body);
    expect(turns[0].body).toMatch(/^Quelle contraception/);
  });

  it('shows that the assistant is working', async () => {
    const { releaseReply } = await renderAwaitedReply();

    expect(await screen.findByLabelText('L’assistant cherche une réponse')).toBeOnTheScreen();
    await releaseReply();
  });

  it('keeps its id in a retry', async () => {
    const getReply = jest
      .fn()
      .mockRejectedValueOnce(new FakeHttpError(500, 'internal_error'))
      .mockResolvedValue(REPLY);
    const { app } = await renderAssistant(getReply);
    await askQuestion();

    await tapControl('Réessayer');

    await screen.findByText(REPLY.body);
    const [first, second] = app.server.requests.filter(({ method }) => method === 'post');
    expect(second.body.id).toBe(first.body.id);
  });

  it('says how long to wait past the rate limit', async () => {
    await renderAssistant(() => Promise.reject(new FakeHttpError(429, 'rate_limited', 600)));

    await askQuestion();

    expect(await screen.findByText(/Réessayez dans 10\smin/)).toBeOnTheScreen();
  });

  it('is not sent again by a sync after the server refused it', async () => {
    const getReply = jest.fn().mockRejectedValue(new FakeHttpError(429, 'rate_limited', 600));
    const { app } = await renderAssistant(getReply);
    await askQuestion();
    await screen.findByRole('button', { name: 'Réessayer' });

    await act(() => getThreadStore(app.account).syncThread());

    expect(getReply).toHaveBeenCalledTimes(1);
  });

  it('waits for the network when she is offline', async () => {
    const { app } = await renderAssistant();
    await app.setSwitch('network', 'offline');
    await askQuestion();
    await screen.findByText(/^Vous êtes hors ligne/);

    await app.setSwitch('network', 'online');

    expect(await screen.findByText(REPLY.body)).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('is read aloud', async () => {
    const { app } = await renderAnsweredQuestion();

    await tapControl('Écouter');

    await waitFor(() =>
      expect(JSON.stringify(app.phone.listEvents('speech'))).toContain(REPLY.body),
    );
  });

  it.each(['noAnswer', 'doseReferral'])('of the kind %s offers to book', async (kind) => {
    await renderAssistant(async () => ({ ...REPLY, kind, articles: [] }));

    await askQuestion();

    expect(await screen.findByRole('button', { name: 'Prendre rendez-vous' })).toBeOnTheScreen();
  });

  it('is still there offline after a restart', async () => {
    const { app } = await renderAnsweredQuestion();
    await app.syncNow();
    await app.setSwitch('network', 'offline');

    await app.restartProcess();
    await app.renderRoute('/assistant');

    expect(await screen.findByText(REPLY.body)).toBeOnTheScreen();
  });
});

describe('emergency guidance', () => {
  it.each([
    ['network', 'offline'],
    ['storage', 'full'],
  ])('shows when the %s is %s', async (name, value) => {
    const { app } = await renderAssistant();
    await app.setSwitch(name, value);

    await askQuestion('heavy bleeding pregnant');

    expect(await screen.findByText(GUIDANCE)).toBeOnTheScreen();
  });

  it('does not wait for the reply to an earlier question', async () => {
    const { app, releaseReply } = await renderAwaitedReply();

    await askQuestion('heavy bleeding pregnant');

    expect(await screen.findByText(GUIDANCE)).toBeOnTheScreen();
    await app.setSwitch('network', 'offline');
    await releaseReply();
  });

  it('takes her tracked pregnancy into account', async () => {
    const { app } = await renderAssistant();
    await app.saveRecord('pregnancy', buildPregnancy());

    await askQuestion('je vomis tout');

    expect(await screen.findByText(GUIDANCE)).toBeOnTheScreen();
  });

  it('offers the violence line after violence', async () => {
    await renderAssistant();

    await askQuestion('mon mari me frappe');

    expect(await screen.findByText('1014')).toBeOnTheScreen();
  });
});

describe('clearing the conversation', () => {
  it('empties the screen at once when she is offline', async () => {
    const { app } = await renderAnsweredQuestion();
    await app.setSwitch('network', 'offline');

    await clearThread();

    await screen.findByText('Posez votre question');
    expect(screen.queryByText(REPLY.body)).toBeNull();
  });

  it('reaches the server on the next start, from any screen', async () => {
    const { app, turns } = await renderAnsweredQuestion();
    await app.setSwitch('network', 'offline');
    await clearThread();
    await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));
    await app.restartProcess();

    await app.setSwitch('network', 'online');
    await app.renderRoute('/');

    await waitFor(() => expect(turns).toEqual([]));
  });

  it('discards a reply that was on its way', async () => {
    const { app, turns, releaseReply } = await renderAwaitedReply();
    await clearThread();

    await releaseReply();

    await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));
    expect(turns).toEqual([]);
    expect(screen.queryByText(REPLY.body)).toBeNull();
  });
});
