import { gzipSync } from 'node:zlib';

import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { buildContentFile, importFiles } from '../../../test/contentFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { getContentRevision } from './revision.ts';
import { contentItems } from './tables.ts';

const server = setUpTestServer();

function getContent(query = {}) {
  return server
    .createClient()
    .get('/content')
    .query({ country: 'TG', language: 'fr', ...query });
}

async function getAllPages() {
  const responses = [await getContent()];
  while (responses.at(-1).body.hasMore) {
    responses.push(await getContent({ cursor: responses.at(-1).body.cursor }));
  }
  return responses;
}

function listIds(response) {
  return response.body.items.map((item) => item.id);
}

/** Publishes articles `a` and `b`, and returns the cursor of a phone that has both. */
async function publishAndFetch() {
  await importFiles(server, { 'a.fr.md': buildContentFile(), 'b.fr.md': buildContentFile() });
  return (await getContent()).body.cursor;
}

describe('GET /content', () => {
  it('returns one country and language, without an account', async () => {
    await importFiles(server, {
      'all.fr.md': buildContentFile(),
      'benin.fr.md': buildContentFile({ country: 'BJ' }),
      'english.en.md': buildContentFile({ language: 'en' }),
      'togo.fr.md': buildContentFile({ country: 'TG' }),
    });

    expect(listIds(await getContent())).toEqual(['all', 'togo']);
  });

  it('returns nothing to a phone that is up to date', async () => {
    const cursor = await publishAndFetch();

    const { body } = await getContent({ cursor });

    expect(body).toEqual({ items: [], cursor, hasMore: false });
  });

  it('returns only the item that changed', async () => {
    const cursor = await publishAndFetch();
    await importFiles(server, { 'a.fr.md': buildContentFile({}, 'Corrigé.') });

    const { body } = await getContent({ cursor });

    expect(body.items).toMatchObject([{ id: 'a', body: [{ spans: [{ text: 'Corrigé.' }] }] }]);
  });

  it.each([{ published: false }, { country: 'BJ' }])(
    'removes an item edited to %j',
    async (fields) => {
      const cursor = await publishAndFetch();
      await importFiles(server, { 'a.fr.md': buildContentFile(fields) });

      expect((await getContent({ cursor })).body).toMatchObject({ items: [], publishedIds: ['b'] });
    },
  );

  it('omits an expired announcement and includes a future one', async () => {
    await importFiles(server, {
      'expired.fr.md': buildContentFile({ kind: 'announcement', publishOn: '2027-03-08' }),
      'future.fr.md': buildContentFile({ kind: 'announcement', publishOn: '2027-04-01' }),
    });

    expect(listIds(await getContent())).toEqual(['future']);
  });

  it('answers a cursor from before a restore with a lower one', async () => {
    const cursor = await publishAndFetch();

    expect((await getContent({ cursor: cursor + 10 })).body.cursor).toBe(cursor);
  });

  it('removes an item that a restore erased, after a later import', async () => {
    const cursor = await publishAndFetch();
    await server.db.delete(contentItems).where(eq(contentItems.id, 'b'));
    server.clock.setTime('2027-03-23T09:00:00Z');
    await importFiles(server, { 'c.fr.md': buildContentFile() });

    expect((await getContent({ cursor })).body.publishedIds).toEqual(['a', 'c']);
  });

  it('removes an announcement that has expired, with the next change', async () => {
    await importFiles(server, { 'news.fr.md': buildContentFile({ kind: 'announcement' }) });
    const cursor = await publishAndFetch();
    server.clock.setTime('2027-05-01T09:00:00Z');
    await importFiles(server, { 'c.fr.md': buildContentFile() });

    expect((await getContent({ cursor })).body.publishedIds).toEqual(['a', 'b', 'c']);
  });

  it.each([
    ['many short', 60, 'Court.'],
    ['a few long', 5, 'é'.repeat(15_000)],
  ])('returns each of %s items once across pages', async (_name, itemCount, body) => {
    const ids = Array.from({ length: itemCount }, (_, index) => `item-${index}`).sort();
    await importFiles(
      server,
      Object.fromEntries(ids.map((id) => [`${id}.fr.md`, buildContentFile({}, body)])),
    );

    const pages = await getAllPages();

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(listIds)).toEqual(ids);
  });

  it('sends the starter library in compressed pages under 12 KB', async () => {
    await server.runCli('content', 'import', 'content');

    const pages = await getAllPages();

    expect(pages[0].headers['content-encoding']).toBe('gzip');
    expect(Math.max(...pages.map((page) => gzipSync(page.text).length))).toBeLessThan(12_000);
  });

  it.each([{ country: 'FR' }, { language: '' }, { cursor: -1 }, { cursor: '1e30' }])(
    'answers 400 to %j',
    async (query) => {
      expect((await getContent(query)).status).toBe(400);
    },
  );
});

describe('the content revision of a sync', () => {
  it('equals the cursor of a phone that is up to date', async () => {
    const cursor = await publishAndFetch();
    const { client } = await server.createUser();

    expect((await client.get('/records')).body.revisions.content).toBe(cursor);
  });

  it('costs no query while it is cached', async () => {
    await getContentRevision(server.dependencies);
    const querySpy = vi.spyOn(server.db.$client, 'query');

    await getContentRevision(server.dependencies);

    expect(querySpy).not.toHaveBeenCalled();
  });

  it('reflects an import after 5 seconds', async () => {
    const previousRevision = await getContentRevision(server.dependencies);
    await importFiles(server, { 'a.fr.md': buildContentFile() });
    server.clock.setTime('2027-03-22T09:00:05Z');

    expect(await getContentRevision(server.dependencies)).toBeGreaterThan(previousRevision);
  });
});
