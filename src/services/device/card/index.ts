import type { CardServices } from '../../CardServices';

export function createCardServices(): CardServices {
  return {};
}
