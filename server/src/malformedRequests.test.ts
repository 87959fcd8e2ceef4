import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import openApiDocument from '../openapi.json' with { type: 'json' };
import { createBookingFactories } from '../test/bookingFactories.ts';
import { createFields, createInputValue } from '../test/malformedInput.ts';
import { CYCLE_ENTRY } from '../test/recordFactories.ts';
import { setUpTestServer } from '../test/testServer.ts';
import { MAX_BODY_BYTES } from './http/errorHandler.ts';

const server = setUpTestServer();
const factories = createBookingFactories(server);
const UNKNOWN_ID = '5b1d4f0e-7a53-4c1b-9d58-0c6f1f6f3a11';

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
    method,
    path,
    parameters,
    bodySchema: requestBody?.content['application/json'].schema,
  })),
);

/** Real ids and plausible values let requests reach the database. */
async function createScenario() {
  const { booking, member, professional } = await factories.createStartedBooking({ mode: 'video' });
  const slot = await factories.createSlot(professional);
  const visit = {
    kind: 'prenatal',
    pregnancyId: UNKNOWN_ID,
    contactNumber: 1,
    dateTime: slot.start.toISOString(),
    done: false,
    note: null,
  };
  const samples = {
    uuid: [booking.id, slot.id, professional.id, UNKNOWN_ID],
    'date-time': [booking.start, slot.start, slot.end].map((instant) => instant.toISOString()),
    identifier: [member.email, '90 12 34 56'],
    code: ['123456'],
    cardCode: ['34679ACDEFGH'],
    ...Object.fromEntries(['pin', 'newPin', 'currentPin'].map((name) => [name, ['2580']])),
    type: ['cycleEntry', 'visit'],
    data: [CYCLE_ENTRY, { ...visit, place: 'a\0b' }, { ...visit, place: '\ud800' }, null],
  };
  return { users: [member, professional], samples };
}

function buildUrl(path, parameterValues) {
  let url = `${path}?`;
  for (const [name, value] of Object.entries(parameterValues)) {
    const text = encodeURIComponent(
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    );
    url = url.includes(`{${name}}`) ? url.replace(`{${name}}`, text) : `${url}${name}=${text}&`;
  }
  return url;
}

describe.each(OPERATIONS)('$method $path', ({ method, path, parameters, bodySchema }) => {
  it('answers malformed and NUL-containing input without a server error', async () => {
    const { users, samples } = await createScenario();
    const requiredNames = parameters.filter(({ required }) => required).map(({ name }) => name);
    const parameterValues = createFields(
      parameters.map(({ name, schema }) => [name, schema]),
      samples,
      requiredNames,
    );

    const property = fc.asyncProperty(
      fc.nat(1),
      parameterValues,
      createInputValue(bodySchema ?? { type: 'object' }, samples),
      async (userIndex, values, body) => {
        const response = await users[userIndex].client[method](buildUrl(path, values))
          .type('json')
          .send(JSON.stringify(body));
        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, {
      seed: 20270322,
      numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
    });
  });

  it('refuses an oversized body', async () => {
    const { client } = await server.createUser();

    const response = await client[method](path.replace(/\{\w+\}/, UNKNOWN_ID)).send({
      text: 'x'.repeat(MAX_BODY_BYTES),
    });

    expect(response.body.error.code).toBe('payload_too_large');
  });
});
