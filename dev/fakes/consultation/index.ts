import type { ConsultationServices } from '@/services/ConsultationServices';

import type { FakePhone } from '../fakePhone';

export function createFakeConsultationServices(_phone: FakePhone): ConsultationServices {
  return {};
}
