import type { LearnServices } from '@/services/LearnServices';

import type { FakePhone } from '../fakePhone';
import { createFakeAudio } from './fakeAudio';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeFiles } from './fakeFiles';
import { FakeStreamVideo } from './FakeStreamVideo';

/** The size of every download in Jest. */
export const FAKE_MEDIA_BYTE_COUNT = 3000;

export function createFakeLearnServices(phone: FakePhone): LearnServices {
  return {
    files: createFakeFiles(phone, async () => new Uint8Array(FAKE_MEDIA_BYTE_COUNT)),
    audio: createFakeAudio(),
    backgroundTask: createFakeBackgroundTask(phone),
    StreamVideo: FakeStreamVideo,
  };
}
