import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  buildAnnouncement,
  buildArticle,
  listContentRequests,
  publishContent,
} from '@test/learnFactories';
import { buildEndedPregnancy } from '@test/pregnancyFactories';
import { createTestApp, tapControl, typeText } from '@test/renderApp';
import { renderWithContent } from '@test/renderLearn';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

const ARTICLE = buildArticle();
const OTHER_ARTICLE = buildArticle({
  id: 'condoms',
  topic: 'contraception',
  title: 'Le préservatif',
});

async function renderGuest(switches = {}) {
  const app = createTestApp();
  publishContent(app, [ARTICLE]);
  await app.continueAsGuest();
  Object.entries(switches).forEach(([name, value]) => app.phone.setSwitch(name, value));
  await app.renderRoute('/learn');
  return app;
}

function subscribeToTopics(app, notificationTopics) {
  return act(() => app.account.records.updateSettings('preferences', { notificationTopics }));
}

describe('the library', () => {
  it('shows an article after the sync that reports it', async () => {
    const app = await renderWithContent('/learn', [ARTICLE]);
    publishContent(app, [OTHER_ARTICLE]);

    await app.syncNow();

    expect(await screen.findByText(OTHER_ARTICLE.title)).toBeOnTheScreen();
  });

  it('is not requested after a sync that reports no change', async () => {
    const app = await renderWithContent('/learn', [ARTICLE]);

    await app.syncNow();

    expect(listContentRequests(app)).toHaveLength(1);
  });

  it('is requested without her token', async () => {
    const app = await renderWithContent('/learn', [ARTICLE]);

    expect(listContentRequests(app)).toMatchObject([{ token: '' }]);
  });

  it('follows a change of language', async () => {
    const translation = buildArticle({ language: 'en', title: 'Washing a pad' });
    const app = await renderWithContent('/learn', [ARTICLE, translation]);

    await act(() => app.account.updateProfile({ language: 'en' }));

    expect(await screen.findByText('Washing a pad')).toBeOnTheScreen();
  });

  it('costs a guest one request per opening', async () => {
    const app = await renderGuest();

    await screen.findByText(ARTICLE.title);

    expect(app.server.requests).toHaveLength(1);
  });

  it('arrives when her first sync fails', async () => {
    const app = createTestApp();
    publishContent(app, [ARTICLE]);
    app.server.setHandler('get', '/records', () => {
      throw new FakeHttpError(500, 'internal_error');
    });
    await act(() => app.runtime.session.signIn(app.server.createSession({})));

    await app.renderRoute('/learn');

    expect(await screen.findByText(ARTICLE.title)).toBeOnTheScreen();
  });

  it('arrives with the first connection', async () => {
    const app = await renderGuest({ network: 'offline' });
    await screen.findByText(/Il faut du réseau la première fois/);

    await app.setSwitch('network', 'online');

    expect(await screen.findByText(ARTICLE.title)).toBeOnTheScreen();
  });

  it('does not claim to work offline when the disk is full', async () => {
    await renderGuest({ storage: 'full' });

    await screen.findByText(ARTICLE.title);

    expect(screen.getByText(/Le téléphone est plein/)).toBeOnTheScreen();
    expect(screen.queryByText('sans réseau')).toBeNull();
  });

  it('lists only the topic of the link', async () => {
    await renderWithContent('/learn?topic=periods', [ARTICLE, OTHER_ARTICLE]);

    await screen.findByText(ARTICLE.title);

    expect(screen.queryByText(OTHER_ARTICLE.title)).toBeNull();
  });

  it.each(['PRESERVATIF', 'préservatf', 'préser'])('finds "%s" offline', async (query) => {
    const app = await renderWithContent('/search', [ARTICLE, OTHER_ARTICLE]);
    await app.setSwitch('network', 'offline');

    await typeText('Un mot ou une question', query);

    expect(await screen.findByText(OTHER_ARTICLE.title)).toBeOnTheScreen();
    expect(screen.getByText('1 résultat')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  const route = `/article/${ARTICLE.id}`;

  it('is read aloud with its title', async () => {
    const app = await renderWithContent(route, [ARTICLE]);

    await tapControl('Écouter');

    expect(app.phone.listEvents('speech')).toEqual([
      { text: 'Laver une serviette.\nFaites sécher au soleil.', language: 'fr' },
    ]);
  });

  it('shows no review line without a review', async () => {
    await renderWithContent(route, [ARTICLE]);

    await screen.findByText('Faites sécher au soleil.');

    expect(screen.queryByText(/Relu/)).toBeNull();
  });

  it('names the reviewer and date of a recorded review', async () => {
    const review = { reviewer: 'Dr A.', date: '2027-03-02' };

    await renderWithContent(route, [buildArticle({ review })]);

    expect(await screen.findByText('Relu par Dr A. le 2 mars 2027')).toBeOnTheScreen();
  });

  it('says so when it is not published', async () => {
    await renderWithContent(route, [OTHER_ARTICLE]);

    expect(await screen.findByText('Ce contenu n’est pas disponible')).toBeOnTheScreen();
  });
});

describe('an announcement', () => {
  it('is readable in the app when notifications are denied', async () => {
    const app = await renderWithContent('/learn', [ARTICLE, buildAnnouncement()]);
    await app.setSwitch('notifications', 'denied');
    await subscribeToTopics(app, ['sti']);

    await tapControl(/Du nouveau pour vous/);

    expect(await screen.findByText('Faites sécher au soleil.')).toBeOnTheScreen();
  });

  it('about babies is cancelled when she records a loss', async () => {
    const app = await renderWithContent('/learn', [buildAnnouncement({ topic: 'baby' })]);
    await app.setSwitch('notifications', 'granted');
    await subscribeToTopics(app, ['baby']);
    await waitFor(() => expect(app.services.push.listPending()).toHaveLength(1));

    await app.saveRecord('pregnancy', buildEndedPregnancy('loss'));

    await waitFor(() => expect(app.services.push.listPending()).toEqual([]));
  });
});

describe('the topics in Settings', () => {
  it('ask for permission and schedule the announcement of the first topic', async () => {
    const app = await renderWithContent('/learn', [buildAnnouncement()]);
    await act(async () => router.push('/settings/notifications'));

    await tapControl('IST et VIH', 'checkbox');

    await waitFor(() => expect(app.services.push.listPending()).toHaveLength(1));
  });

  it('leave out pregnancy under 15', async () => {
    await renderWithContent('/settings/notifications', [], { ageBand: '<15' });

    await screen.findByRole('checkbox', { name: 'Puberté' });

    expect(screen.queryByRole('checkbox', { name: 'Grossesse' })).toBeNull();
  });
});
