import type { PrivacyServices } from '../../PrivacyServices';

export function createPrivacyServices(): PrivacyServices {
  return {};
}
