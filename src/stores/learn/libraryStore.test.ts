import { buildArticle, listContentRequests, publishContent } from '@test/learnFactories';
import { createTestApp } from '@test/renderApp';

import { getLibraryStore } from './libraryStore';

function getStore(app) {
  return getLibraryStore(app.runtime, { country: 'TG', language: 'fr' });
}

async function refreshIds(app) {
  await getStore(app).refreshLibrary();
  return getStore(app)
    .getState()
    .library.items.map((item) => item.id);
}

async function createAppWithCachedArticle() {
  const app = createTestApp();
  publishContent(app, [buildArticle({ id: 'a' })]);
  await refreshIds(app);
  return app;
}

it('keeps the library across a restart without a network', async () => {
  const app = await createAppWithCachedArticle();
  await app.setSwitch('network', 'offline');

  await app.restartProcess();

  expect(await refreshIds(app)).toEqual(['a']);
});

it('applies additions and removals', async () => {
  const app = await createAppWithCachedArticle();

  publishContent(app, [buildArticle({ id: 'b' })]);

  expect(await refreshIds(app)).toEqual(['b']);
});

it('resumes an interrupted first download after its last saved page', async () => {
  const app = createTestApp();
  app.server.setHandler('get', '/content', () => {
    app.phone.setSwitch('network', 'offline');
    return { items: [buildArticle()], cursor: 7, hasMore: true };
  });
  await refreshIds(app);
  await app.restartProcess();
  await app.setSwitch('network', 'online');

  await refreshIds(app);

  expect(listContentRequests(app).map(({ query }) => query.cursor)).toEqual(['0', '7']);
});

it('starts again when the server was restored from a backup', async () => {
  const app = await createAppWithCachedArticle();
  publishContent(app, [buildArticle({ id: 'b' })]);
  await refreshIds(app);

  app.server.revisions.content = 0;
  publishContent(app, [buildArticle({ id: 'a' })]);

  expect(await refreshIds(app)).toEqual(['a']);
});

it('keeps the library when the connection drops right after a restore', async () => {
  const app = await createAppWithCachedArticle();
  app.server.setHandler('get', '/content', () => {
    app.phone.setSwitch('network', 'offline');
    return { items: [], cursor: 0, hasMore: false };
  });

  expect(await refreshIds(app)).toEqual(['a']);
});

it('keeps an unchanged item that is still published', async () => {
  const app = await createAppWithCachedArticle();
  app.server.setHandler('get', '/content', () => ({
    items: [buildArticle({ id: 'b' })],
    publishedIds: ['a', 'b'],
    cursor: 2,
    hasMore: false,
  }));

  expect(await refreshIds(app)).toEqual(['a', 'b']);
});

it.each(['{"formatVersion":1,"it', '{"formatVersion":99}'])(
  'replaces the file %s',
  async (text) => {
    const app = await createAppWithCachedArticle();
    await app.services.files.writeLibraryFile('TG-fr.json', text);

    await app.restartProcess();

    expect(await refreshIds(app)).toEqual(['a']);
  },
);

it('files a topic from a newer server under help', async () => {
  const app = createTestApp();
  publishContent(app, [buildArticle({ topic: 'menopause' })]);

  await refreshIds(app);

  expect(getStore(app).getState().library.items).toMatchObject([{ topic: 'help' }]);
});
