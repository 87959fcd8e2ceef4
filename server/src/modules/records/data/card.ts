import { z } from 'zod';

import { instantSchema } from '../../../http/schemas.ts';
import { CARD_CODE_PATTERN } from '../../../shared/cardCode.ts';

export const CARD_DATA_SCHEMAS = {
  healthCard: z.object({
    cardCode: z.string().regex(CARD_CODE_PATTERN),
    nfcWrittenAt: instantSchema.nullable(),
  }),
};
