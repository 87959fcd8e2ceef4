import type { LearnServices } from '@/services/LearnServices';

import type { FakePhone } from '../fakePhone';

export function createFakeLearnServices(_phone: FakePhone): LearnServices {
  return { files: { deleteAccountFiles: async () => undefined } };
}
