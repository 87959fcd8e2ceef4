import { buildEpisode, publishContent } from '@test/learnFactories';
import { tapControl } from '@test/renderApp';
import { renderWithContent } from '@test/renderLearn';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getLibraryStore } from '@/stores/learn/libraryStore';

const EPISODE = buildEpisode();
const ROUTE = '/learn?section=listen';
const DOWNLOAD_LABEL = 'Télécharger · 3 Ko';

function listFiles(app) {
  return [...app.phone.disk.keys()].filter((key) => key.startsWith('files/accounts/'));
}

async function renderDownloadedEpisode() {
  const app = await renderWithContent(ROUTE, [EPISODE]);
  await tapControl(DOWNLOAD_LABEL);
  await screen.findByText('Téléchargé · 3 Ko');
  return app;
}

async function renderHalfDownloadedEpisode() {
  const app = await renderWithContent(ROUTE, [EPISODE]);
  await app.setSwitch('downloads', 'stalled');
  await tapControl(DOWNLOAD_LABEL);
  await screen.findByText('50 % de 3 Ko');
  return app;
}

describe('a finished download', () => {
  it('has a neutral file name', async () => {
    const app = await renderDownloadedEpisode();

    expect(listFiles(app)).toEqual([expect.stringMatching(/\/[0-9a-f-]{36}\.m4a$/)]);
  });

  it('plays from its file without a network', async () => {
    const app = await renderDownloadedEpisode();
    await app.setSwitch('network', 'offline');

    await tapControl(`Écouter : ${EPISODE.title}`);

    expect(app.services.audio.getSource().uri).toMatch(/^data:/);
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderDownloadedEpisode();

    await tapControl('Supprimer le téléchargement');
    await tapControl('Supprimer');

    await screen.findByText(DOWNLOAD_LABEL);
    expect(listFiles(app)).toEqual([]);
  });

  it('is deleted on sign-out', async () => {
    const app = await renderDownloadedEpisode();

    await act(() => app.runtime.session.signOut());

    expect(listFiles(app)).toEqual([]);
  });

  it('is not shown to another account', async () => {
    const app = await renderDownloadedEpisode();
    await app.restartProcess();

    await app.signIn({ email: 'sister@example.org' });
    await app.renderRoute(ROUTE);

    expect(await screen.findByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  });

  it.each([
    ['unpublished', []],
    ['replaced', [buildEpisode({ mediaUrl: 'https://media.example.org/corrected.mp3' })]],
  ])('is deleted when its episode is %s', async (_name, items) => {
    const app = await renderDownloadedEpisode();
    publishContent(app, items);

    await app.syncNow();

    await waitFor(() => expect(listFiles(app)).toEqual([]));
  });

  it('stays listed after a change of language', async () => {
    const app = await renderDownloadedEpisode();

    await act(() => app.account.updateProfile({ language: 'en' }));
    await app.syncNow();

    expect(await screen.findByText('Downloaded · 3 KB')).toBeOnTheScreen();
  });

  it('survives a change to a country whose cached library is older', async () => {
    const app = await renderWithContent(ROUTE, []);
    await getLibraryStore(app.runtime, { country: 'BJ', language: 'fr' }).refreshLibrary();
    publishContent(app, [EPISODE]);
    await app.syncNow();
    await tapControl(DOWNLOAD_LABEL);
    await screen.findByText('Téléchargé · 3 Ko');
    await app.setSwitch('network', 'offline');

    await act(() => app.account.updateProfile({ country: 'BJ' }));
    await app.restartProcess();

    expect(listFiles(app)).toHaveLength(1);
  });

  it('is offered again when its file has disappeared', async () => {
    const app = await renderDownloadedEpisode();
    await app.services.files.deleteAccountFiles(app.account.id);

    await app.restartProcess();
    await app.renderRoute(ROUTE);

    expect(await screen.findByText(DOWNLOAD_LABEL)).toBeOnTheScreen();
  });
});

describe('an unfinished download leaves no file', () => {
  it('when she cancels it', async () => {
    const app = await renderHalfDownloadedEpisode();

    await tapControl('Annuler le téléchargement');

    await screen.findByText(DOWNLOAD_LABEL);
    expect(listFiles(app)).toEqual([]);
  });

  it.each([
    ['network', 'offline', /n’a pas abouti/],
    ['storage', 'full', /Pas assez de place/],
  ])('when the %s becomes %s', async (name, value, expectedMessage) => {
    const app = await renderHalfDownloadedEpisode();

    await app.setSwitch(name, value);
    await app.setSwitch('downloads', 'fast');

    await screen.findByText(expectedMessage);
    expect(listFiles(app)).toEqual([]);
  });

  it('when the process ends', async () => {
    const app = await renderWithContent(ROUTE, [EPISODE]);
    await app.restartProcess();
    app.phone.disk.set(`files/accounts/${app.account.id}/partial.mp3`, 'data:');

    await app.renderRoute(ROUTE);

    await waitFor(() => expect(listFiles(app)).toEqual([]));
  });

  it('as soon as the host exceeds the announced size', async () => {
    const app = await renderWithContent(ROUTE, [buildEpisode({ sizeBytes: 1000 })]);
    await app.setSwitch('downloads', 'stalled');

    await tapControl(/^Télécharger/);

    await screen.findByText(/n’a pas abouti/);
    expect(listFiles(app)).toEqual([]);
  });

  it('when the host sends a truncated file', async () => {
    const app = await renderWithContent(ROUTE, [buildEpisode({ sizeBytes: 9000 })]);

    await tapControl('Télécharger · 9 Ko');

    await screen.findByText(/n’a pas abouti/);
    expect(listFiles(app)).toEqual([]);
  });
});
