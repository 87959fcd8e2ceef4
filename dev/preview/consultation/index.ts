import type { ConsultationServices } from '@/services/ConsultationServices';

import type { FakePhone } from '../../fakes/fakePhone';

export function createBrowserConsultationServices(
  _phone: FakePhone,
): Partial<ConsultationServices> {
  return {};
}
