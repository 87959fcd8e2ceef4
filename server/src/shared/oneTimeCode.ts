import { MINUTE_MS } from './time.ts';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_IDENTIFIER_LENGTH = 254;
