import { createErrorFactory } from '../../http/errors.ts';

export const CARD_ERROR_STATUSES = {
  card_not_shared: 404,
  card_code_outdated: 409,
  card_code_duplicated: 409,
} as const;

export const createCardError = createErrorFactory(CARD_ERROR_STATUSES);
