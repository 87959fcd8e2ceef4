import { describe, expect, it } from 'vitest';

import {
  buildContentFile,
  importFiles,
  writeContentDirectory,
} from '../../../test/contentFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { listPublishedArticles } from './articles.ts';
import { readLatestRevision } from './revision.ts';

const server = setUpTestServer();

const FILES = {
  'periods.fr.md': buildContentFile({ pregnancyWeeks: [1, 4], keywords: ['règles'] }),
  'periods.en.md': buildContentFile({ language: 'en', title: 'Periods' }),
};

async function listPublishedTitles() {
  return (await listPublishedArticles(server.db)).map((article) => article.title);
}

describe('content import', () => {
  it('publishes every file of a directory', async () => {
    await importFiles(server, FILES);

    expect(await listPublishedTitles()).toEqual(['Periods', 'Les règles']);
  });

  it('keeps the revision when the same files are imported later', async () => {
    await importFiles(server, FILES);
    const revision = await readLatestRevision(server.db);
    server.clock.setTime('2027-04-01T00:00:00Z');

    await importFiles(server, FILES);

    expect(await readLatestRevision(server.db)).toBe(revision);
  });

  it('counts created, updated and unchanged items', async () => {
    await importFiles(server, FILES);

    const output = await importFiles(server, {
      ...FILES,
      'periods.fr.md': buildContentFile({ title: 'Mes règles' }),
      'cycle.fr.md': buildContentFile(),
    });

    expect(output).toBe('1 created, 1 updated, 1 unchanged');
  });

  it('imports nothing when one file is invalid', async () => {
    const files = { ...FILES, 'z.fr.md': buildContentFile({ country: 'FR' }) };

    await expect(importFiles(server, files)).rejects.toThrow('nothing was imported');

    expect(await listPublishedTitles()).toEqual([]);
  });

  it('names the file and field of every problem', async () => {
    const files = {
      'a.fr.md': buildContentFile({ country: 'FR' }),
      'b.fr.md': buildContentFile({ title: undefined }),
    };

    await expect(importFiles(server, files)).rejects.toThrow(
      /a\.fr\.md: country: .*\n.*b\.fr\.md: title: required/,
    );
  });

  it('rejects two files with the same id and language', async () => {
    const files = { ...FILES, 'old/Periods.fr.md': buildContentFile() };

    await expect(importFiles(server, files)).rejects.toThrow('same id and language');
  });

  it('skips hidden files', async () => {
    expect(await importFiles(server, { ...FILES, '._periods.fr.md': '\0' })).toMatch(/^2 created/);
  });

  it('rejects a directory without Markdown files', async () => {
    await expect(importFiles(server, { 'a.txt': '' })).rejects.toThrow('contains no .md file');
  });

  it('names a path that does not exist', async () => {
    await expect(server.runCli('content', 'import', 'absent')).rejects.toThrow('absent: ENOENT');
  });

  it('stores nothing with --dry-run', async () => {
    await server.runCli('content', 'import', '--dry-run', await writeContentDirectory(FILES));

    expect(await listPublishedTitles()).toEqual([]);
  });

  it('applies two concurrent imports one after the other', async () => {
    const outputs = await Promise.all([importFiles(server, FILES), importFiles(server, FILES)]);

    expect(outputs.sort()).toEqual([
      '0 created, 0 updated, 2 unchanged',
      '2 created, 0 updated, 0 unchanged',
    ]);
  });

  it('unpublishes a file with "published: false"', async () => {
    await importFiles(server, FILES);

    await importFiles(server, { 'periods.fr.md': buildContentFile({ published: false }) });

    expect(await listPublishedTitles()).toEqual(['Periods']);
  });

  it.each([
    [undefined, []],
    [true, ['Les règles']],
  ])('with "published: %s" after an unpublish, publishes %j', async (published, expectedTitles) => {
    await importFiles(server, FILES);
    await server.runCli('content', 'unpublish', 'periods');

    await importFiles(server, { 'periods.fr.md': buildContentFile({ published }) });

    expect(await listPublishedTitles()).toEqual(expectedTitles);
  });
});

describe('content unpublish', () => {
  it.each([
    [['periods'], []],
    [['Periods', '--language', 'EN'], ['Les règles']],
  ])('with %j leaves %j', async (cliArguments, expectedTitles) => {
    await importFiles(server, FILES);

    await server.runCli('content', 'unpublish', ...cliArguments);

    expect(await listPublishedTitles()).toEqual(expectedTitles);
  });

  it('changes nothing when one id is unknown', async () => {
    await importFiles(server, FILES);

    await expect(server.runCli('content', 'unpublish', 'periods', 'absent')).rejects.toThrow(
      'unknown id absent',
    );

    expect(await listPublishedTitles()).toHaveLength(2);
  });
});

describe('content list', () => {
  it('prints each item with its state', async () => {
    await importFiles(server, { 'a.fr.md': buildContentFile({ published: false }) });

    expect(await server.runCli('content', 'list')).toContain(
      'a\tfr\tarticle\tall\tperiods\tunpublished\tLes règles',
    );
  });
});
