import fc from 'fast-check';

import openApiDocument from '../openapi.json' with { type: 'json' };

const MALFORMED_VALUES = [
  null,
  true,
  [],
  {},
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '\\',
  'x'.repeat(5000),
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59+23:59',
  '2027-03-22T10:00:00+23:59',
  'a\0@example.org',
  { toString: 1 },
  JSON.parse('{"__proto__":{"a":1}}'),
];
const malformedValue = fc.oneof(
  fc.constantFrom(...MALFORMED_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

/** `samples` maps a format or a field name to values that the server accepts for it. */
function createWellFormedValue(schema, samples, fieldName) {
  const variants = schema.anyOf ?? schema.oneOf;
  const knownValues = schema.enum ?? samples[fieldName] ?? samples[schema.format];
  if (schema.$ref) {
    return createWellFormedValue(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      samples,
      fieldName,
    );
  }
  if (knownValues) {
    return fc.constantFrom(...knownValues);
  }
  if (variants) {
    return fc.oneof(
      ...variants.map((variant) => createWellFormedValue(variant, samples, fieldName)),
    );
  }
  switch (schema.type) {
    case 'object':
      return createFields(Object.entries(schema.properties ?? {}), samples, schema.required ?? []);
    case 'array':
      return fc.array(createInputValue(schema.items, samples), { minLength: 1, maxLength: 3 });
    case 'string':
      return fc.string({ unit: 'binary' });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.oneof(fc.nat(3), fc.maxSafeNat());
  }
}

/** Mostly well-formed, so that a request with one bad field gets past the checks of the others. */
export function createInputValue(schema, samples, fieldName?: string) {
  return fc.oneof(
    { weight: 6, arbitrary: createWellFormedValue(schema, samples, fieldName) },
    { weight: 1, arbitrary: malformedValue },
  );
}

export function createFields(schemaEntries, samples, requiredKeys) {
  const fields = schemaEntries.map(([name, schema]) => [
    name,
    createInputValue(schema, samples, name),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys, noNullPrototype: true });
}
