import type { CardServices } from '../../CardServices';
import { createNfcService } from './nfc';

export function createCardServices(): CardServices {
  return { nfc: createNfcService() };
}
