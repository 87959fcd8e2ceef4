import type { CardServices } from '@/services/CardServices';

import type { FakePhone } from '../fakePhone';

export function createFakeCardServices(_phone: FakePhone): CardServices {
  return {};
}
