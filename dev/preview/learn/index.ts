import type { LearnServices } from '@/services/LearnServices';

import type { FakePhone } from '../../fakes/fakePhone';

export function createBrowserLearnServices(_phone: FakePhone): Partial<LearnServices> {
  return {};
}
