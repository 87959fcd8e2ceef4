import { z } from 'zod';

import { createTextSchema, dateSchema } from '../../http/schemas.ts';
import { CONTENT_KINDS, CONTENT_TOPICS, type ContentKind } from '../../shared/content.ts';
import { AGE_BANDS, COUNTRIES, LANGUAGES } from '../../shared/profile.ts';

const MAX_PREGNANCY_WEEK = 44;
const MAX_DURATION_SEC = 6 * 60 * 60;
const MIN_SIZE_BYTES = 1000;
const MAX_SIZE_BYTES = 500_000_000;

function createCaseInsensitiveEnum<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value> {
  return z.preprocess(
    (input) =>
      values.find((value) => value.toLowerCase() === String(input).trim().toLowerCase()) ?? input,
    z.enum(values),
  );
}

/** Accepts quoted digits too. */
function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  return z.preprocess(
    (input) => (typeof input === 'string' && /^\d+$/.test(input) ? Number(input) : input),
    z.int().min(minimum).max(maximum),
  );
}

const weekSchema = createIntegerSchema(0, MAX_PREGNANCY_WEEK);

const fieldsSchema = z.strictObject({
  kind: createCaseInsensitiveEnum(CONTENT_KINDS),
  language: createCaseInsensitiveEnum(LANGUAGES),
  country: createCaseInsensitiveEnum(['all', ...COUNTRIES]),
  topic: createCaseInsensitiveEnum(CONTENT_TOPICS),
  title: createTextSchema(120).min(1),
  published: z.union([z.boolean(), z.stringbool()], 'expected true or false').optional(),
  // YAML reads a keyword such as a help line's number as a number.
  keywords: z
    .array(z.union([createTextSchema(120).min(1), z.number().transform(String)], 'expected text'))
    .max(80)
    .optional(),
  ageBands: z.array(z.enum(AGE_BANDS)).optional(),
  pregnancyWeeks: z
    .tuple([weekSchema, weekSchema])
    .refine(([from, to]) => from <= to, 'expected [from, to] with from <= to')
    .optional(),
  reviewedBy: createTextSchema(120).min(1).optional(),
  reviewedOn: dateSchema.optional(),
  // Release builds of the app cannot play `http:` addresses.
  mediaUrl: createTextSchema(2000)
    .pipe(z.url({ protocol: /^https$/, normalize: true, error: 'expected an https:// URL' }))
    .optional(),
  durationSec: createIntegerSchema(1, MAX_DURATION_SEC).optional(),
  sizeBytes: createIntegerSchema(MIN_SIZE_BYTES, MAX_SIZE_BYTES).optional(),
  publishOn: dateSchema.optional(),
});

export type FrontMatter = z.infer<typeof fieldsSchema>;

interface FieldRule {
  field: keyof FrontMatter;
  kinds: ContentKind[];
  isRequired?: boolean;
}

const KIND_SPECIFIC_FIELDS: FieldRule[] = [
  { field: 'ageBands', kinds: ['article', 'announcement'] },
  { field: 'pregnancyWeeks', kinds: ['article'] },
  { field: 'reviewedBy', kinds: ['article'] },
  { field: 'reviewedOn', kinds: ['article'] },
  { field: 'mediaUrl', kinds: ['audio', 'radio', 'tv'], isRequired: true },
  { field: 'durationSec', kinds: ['audio'], isRequired: true },
  { field: 'sizeBytes', kinds: ['audio'], isRequired: true },
  { field: 'publishOn', kinds: ['announcement'] },
];

export const FIELD_NAMES = Object.keys(fieldsSchema.shape);

export const frontMatterSchema = fieldsSchema.superRefine((fields, context) => {
  function addIssue(field: keyof FrontMatter, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  for (const { field, kinds, isRequired } of KIND_SPECIFIC_FIELDS) {
    const isAllowed = kinds.includes(fields.kind);
    if (!isAllowed && fields[field] !== undefined) {
      addIssue(field, `not allowed when kind is "${fields.kind}"`);
    }
    if (isAllowed && isRequired && fields[field] === undefined) {
      addIssue(field, `required when kind is "${fields.kind}"`);
    }
  }
  if (fields.reviewedBy && !fields.reviewedOn) {
    addIssue('reviewedOn', 'required when reviewedBy is set');
  }
  if (fields.reviewedOn && !fields.reviewedBy) {
    addIssue('reviewedBy', 'required when reviewedOn is set');
  }
});
