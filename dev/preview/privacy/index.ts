import type { PrivacyServices } from '@/services/PrivacyServices';

import type { FakePhone } from '../../fakes/fakePhone';

export function createBrowserPrivacyServices(_phone: FakePhone): Partial<PrivacyServices> {
  return {};
}
