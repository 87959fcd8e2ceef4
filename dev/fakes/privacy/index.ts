import type { PrivacyServices } from '@/services/PrivacyServices';

import type { FakePhone } from '../fakePhone';

export function createFakePrivacyServices(_phone: FakePhone): PrivacyServices {
  return {};
}
