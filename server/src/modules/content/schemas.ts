import { z } from 'zod';

import {
  ageBandSchema,
  countrySchema,
  dateSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import { CONTENT_KINDS, CONTENT_TOPICS } from '../../shared/content.ts';
import { COUNTRIES } from '../../shared/profile.ts';

const spanSchema = z.object({ text: z.string(), isBold: z.boolean().optional() });

const blockSchema = z
  .object({
    type: z.enum(['heading', 'paragraph', 'listItem']),
    ordinal: z.number().optional().meta({ description: 'Set on the items of a numbered list' }),
    spans: z.array(spanSchema),
  })
  .meta({ id: 'ContentBlock' });

const contentItemSchema = z
  .object({
    id: z.string().meta({ description: 'The same in every language' }),
    kind: z.enum(CONTENT_KINDS),
    language: languageSchema,
    country: z.enum(['all', ...COUNTRIES]),
    topic: z.enum(CONTENT_TOPICS),
    title: z.string(),
    keywords: z.array(z.string()),
    body: z.array(blockSchema),
    ageBands: z.array(ageBandSchema),
    pregnancyWeeks: z.object({ from: z.number(), to: z.number() }).nullable(),
    review: z.object({ reviewer: z.string(), date: dateSchema }).nullable(),
    mediaUrl: z.string().nullable(),
    durationSec: z.number().nullable(),
    sizeBytes: z.number().nullable(),
    publishedAt: instantSchema,
  })
  .meta({ id: 'ContentItem' });

export const contentQuerySchema = z.object({
  country: countrySchema,
  language: languageSchema,
  cursor: z.coerce.number().int().min(0).default(0),
});

export const contentPageSchema = z
  .object({
    items: z.array(contentItemSchema),
    publishedIds: z.array(z.string()).optional().meta({
      description:
        'On the last page of a change, every id of this country and language. The app removes the others',
    }),
    cursor: z.number().meta({
      description:
        'On the last page, the content revision. Lower than the requested cursor after the server was restored from a backup',
    }),
    hasMore: z.boolean(),
  })
  .meta({ id: 'ContentPage' });

export type ContentSpan = z.infer<typeof spanSchema>;
export type ContentBlock = z.infer<typeof blockSchema>;
export type ContentItem = z.infer<typeof contentItemSchema>;
export type ContentQuery = z.infer<typeof contentQuerySchema>;
export type ContentPage = z.infer<typeof contentPageSchema>;
