import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { setUpTestServer } from './testServer.ts';

export const AUDIO_FIELDS = {
  kind: 'audio',
  mediaUrl: 'https://media.example.org/1.mp3',
  durationSec: 90,
  sizeBytes: 180_000,
};

/** Returns the text of a French article unless `fields` says otherwise. Undefined omits a field. */
export function buildContentFile(fields: Record<string, unknown> = {}, body = 'Un texte.') {
  const defaults = {
    kind: 'article',
    language: 'fr',
    country: 'all',
    topic: 'periods',
    title: 'Les règles',
  };
  const lines = Object.entries({ ...defaults, ...fields })
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${field}: ${JSON.stringify(value)}`);
  return ['---', ...lines, '---', '', body, ''].join('\n');
}

/** Writes the files to a directory that is deleted when the test ends, and returns its path. */
export async function writeContentDirectory(files: Record<string, string>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'karite-content-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, text] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
  return directory;
}

export async function importFiles(
  server: ReturnType<typeof setUpTestServer>,
  files: Record<string, string>,
) {
  return server.runCli('content', 'import', await writeContentDirectory(files));
}
