import type { LearnServices } from '@/services/LearnServices';

import type { FakePhone } from '../../fakes/fakePhone';
import { createFakeFiles } from '../../fakes/learn/fakeFiles';
import { createBrowserAudio } from './browserAudio';
import { BrowserStreamVideo } from './BrowserStreamVideo';

async function fetchMedia(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { cache: 'no-store' });
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserLearnServices(phone: FakePhone): Partial<LearnServices> {
  return {
    files: createFakeFiles(phone, fetchMedia),
    audio: createBrowserAudio(),
    StreamVideo: BrowserStreamVideo,
  };
}
