import { buildArticle, buildEpisode, buildStation } from '@test/learnFactories';
import { tapControl } from '@test/renderApp';
import { renderWithContent } from '@test/renderLearn';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const EPISODE = buildEpisode();
const ITEMS = [
  buildArticle({ ageBands: ['20-24'] }),
  EPISODE,
  buildStation('radio'),
  buildStation('tv'),
];
const EPISODE_ROUTE = '/episode/hiv-testing_fr';
const PLAY_EPISODE_LABEL = `Écouter : ${EPISODE.title}`;

async function renderAndPlay(route, label) {
  const app = await renderWithContent(route, ITEMS);
  await tapControl(label);
  return app;
}

function emitAudioStatus(app, state, positionSec) {
  return act(async () => app.services.audio.emitStatus(state, positionSec));
}

it.each([
  [EPISODE_ROUTE, PLAY_EPISODE_LABEL],
  ['/learn?section=radio', 'Écouter le direct'],
  ['/learn?section=tv', 'Regarder le direct'],
])('does not autoplay on %s', async (route, label) => {
  const app = await renderWithContent(route, ITEMS);

  await screen.findByRole('button', { name: label });

  expect(app.services.audio.getSource()).toBeNull();
  expect(screen.queryByTestId('stream-video')).toBeNull();
});

it.each([
  ['listen', 'Pas encore d’émissions'],
  ['radio', 'Pas encore de radio ici'],
  ['tv', 'Pas encore de chaîne ici'],
])('says when the %s section is empty', async (section, expectedTitle) => {
  await renderWithContent(`/learn?section=${section}`, [buildArticle()]);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

describe('an episode', () => {
  function playEpisode() {
    return renderAndPlay(EPISODE_ROUTE, PLAY_EPISODE_LABEL);
  }

  it("shows only the app's name on the lock screen", async () => {
    const app = await playEpisode();

    expect(app.services.audio.getSource().lockScreenTitle).toBe('Karité');
  });

  it('plays on in the background', async () => {
    const app = await playEpisode();

    await app.setSwitch('app', 'background');

    expect(app.services.audio.getSource()).not.toBeNull();
  });

  it.each([
    ['Avancer de 15 secondes', '0:25'],
    ['Reculer de 15 secondes', '0:00'],
  ])('moves from 0:10 with "%s" to %s', async (label, expectedTime) => {
    const app = await playEpisode();
    await emitAudioStatus(app, 'playing', 10);

    await tapControl(label);

    expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
  });

  it('resumes after a restart', async () => {
    const app = await playEpisode();
    await emitAudioStatus(app, 'playing', 125);
    await app.syncNow();
    await app.restartProcess();
    await app.renderRoute(EPISODE_ROUTE);

    await tapControl(PLAY_EPISODE_LABEL);

    expect(app.services.audio.getSource().startSec).toBe(125);
  });

  it.each([
    ['ended', 0],
    ['error', 125],
  ])('after the state "%s", starts again at second %d', async (state, expectedSec) => {
    const app = await playEpisode();
    await emitAudioStatus(app, 'playing', 125);
    await emitAudioStatus(app, state);

    await tapControl(PLAY_EPISODE_LABEL);

    expect(app.services.audio.getSource().startSec).toBe(expectedSec);
  });

  it('needs a network until it is downloaded', async () => {
    const app = await renderWithContent(EPISODE_ROUTE, ITEMS);
    await app.setSwitch('network', 'offline');

    await tapControl(PLAY_EPISODE_LABEL);

    expect(await screen.findByText(/Seules les émissions téléchargées/)).toBeOnTheScreen();
  });

  it('pauses when the PIN lock appears', async () => {
    const app = await playEpisode();
    await act(() => app.runtime.lock.storePin('2580'));
    const pauseSpy = jest.spyOn(app.services.audio, 'pause');

    await act(async () => app.runtime.lock.lockApp());

    expect(pauseSpy).toHaveBeenCalled();
  });

  it('stops on sign-out', async () => {
    const app = await playEpisode();

    await act(() => app.runtime.session.signOut());

    await waitFor(() => expect(app.services.audio.getSource()).toBeNull());
  });
});

describe('radio', () => {
  function playRadio() {
    return renderAndPlay('/learn?section=radio', 'Écouter le direct');
  }

  it.each(['Pause : Station radio', 'Fermer le lecteur'])(
    'releases its stream on "%s" in another tab',
    async (label) => {
      const app = await playRadio();
      await tapControl('Accueil', 'tab');

      await tapControl(label);

      expect(app.services.audio.getSource()).toBeNull();
    },
  );

  it.each(['error', 'ended'])('offers a retry after the state "%s"', async (state) => {
    const app = await playRadio();

    await emitAudioStatus(app, state);

    expect(await screen.findByRole('button', { name: 'Réessayer' })).toBeOnTheScreen();
  });

  it('does not start again when the network returns', async () => {
    const app = await playRadio();
    await app.setSwitch('network', 'offline');
    await screen.findByRole('heading', { name: 'Vous êtes hors ligne' });

    await app.setSwitch('network', 'online');

    await screen.findByText('Écouter le direct');
    expect(app.services.audio.getSource()).toBeNull();
  });

  it.each([
    ['TV', 'Regarder le direct'],
    ['Lire', 'Écouter · 1 min'],
  ])('stops when another source starts in the section "%s"', async (section, label) => {
    const app = await playRadio();
    await tapControl(section, 'tab');

    await tapControl(label);

    expect(app.services.audio.getSource()).toBeNull();
  });
});

describe('TV', () => {
  async function playTv() {
    const app = await renderAndPlay('/learn?section=tv', 'Regarder le direct');
    await screen.findByTestId('stream-video');
    return app;
  }

  it.each([
    ['buffering', 'Chargement…'],
    ['playing', 'En direct'],
    ['error', /Le direct ne répond pas/],
  ])('shows the state "%s"', async (state, expectedText) => {
    await playTv();

    fireEvent(screen.getByTestId('stream-video'), 'stateChange', state);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['she taps stop', () => tapControl('Arrêter')],
    ['she opens another tab', () => tapControl('Accueil', 'tab')],
    ['the app goes to the background', (app) => app.setSwitch('app', 'background')],
    ['the network drops', (app) => app.setSwitch('network', 'offline')],
  ])('stops when %s', async (_name, interruptPlayback) => {
    const app = await playTv();

    await interruptPlayback(app);

    await waitFor(() =>
      expect(screen.queryByTestId('stream-video', { includeHiddenElements: true })).toBeNull(),
    );
  });
});
