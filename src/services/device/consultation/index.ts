import type { ConsultationServices } from '../../ConsultationServices';

export function createConsultationServices(): ConsultationServices {
  return {};
}
