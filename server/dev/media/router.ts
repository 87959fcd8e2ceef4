import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Router } from 'express';

import { SECOND_MS } from '../../src/shared/time.ts';

export const MELODY_DURATION_SEC = 60;
export const MELODY_BYTES = readFileSync(path.join(import.meta.dirname, 'melody.mp3'));

/** Serves generated media. docs/learn.md has the commands that made the files. */
export function createMediaRouter(): Router {
  const router = Router();
  for (const fileName of ['melody.mp3', 'test-pattern.mp4']) {
    router.get(`/${fileName}`, (_request, response) => {
      response.sendFile(fileName, { root: import.meta.dirname });
    });
  }

  // Like an Icecast mount: no length, a burst that fills the player's buffer, then real time.
  router.get('/radio.mp3', (_request, response) => {
    response.type('audio/mpeg').write(Buffer.concat([MELODY_BYTES, MELODY_BYTES]));
    const timer = setInterval(() => response.write(MELODY_BYTES), MELODY_DURATION_SEC * SECOND_MS);
    response.on('close', () => clearInterval(timer));
  });
  return router;
}
