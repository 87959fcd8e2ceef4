import { SINGLETON_RECORD_ID } from '@shared/records';

export const CARD_CODE = 'K7MP4XTA9HRW';
export const FORMATTED_CARD_CODE = 'K7MP 4XTA 9HRW';
export const FORMATTED_CODE_PATTERN = /^[A-Z\d]{4} [A-Z\d]{4} [A-Z\d]{4}$/;

export function buildHealthCard(fields = {}) {
  return { id: SINGLETON_RECORD_ID, cardCode: CARD_CODE, nfcWrittenAt: null, ...fields };
}
