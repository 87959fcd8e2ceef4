import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { isConnectionError } from '@/lib/api/RequestError';
import { listEntities } from '@/lib/sync/records';

import { expect, test } from './support/fixtures';
import { createHeadlessDevice } from './support/headlessDevice';

const RECORD_IDS = [randomUUID(), randomUUID(), randomUUID()];
const FIRST_EDIT_TIME_MS = Date.parse('2027-03-01T00:00:00Z');

const deviceIndex = fc.constantFrom(0, 1);
const fault = fc.constantFrom('none', 'dropRequest', 'dropResponse', 'repeatLater', 'delay');
const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constantFrom('save', 'save', 'delete'),
    deviceIndex,
    id: fc.constantFrom(...RECORD_IDS),
  }),
  fc.record({ kind: fc.constant('sync'), deviceIndex, faults: fc.array(fault, { maxLength: 4 }) }),
  fc.record({ kind: fc.constant('deliverDelayed'), position: fc.nat() }),
);

/** Applies one fault to each request in turn. Requests put in `delayedRequests` arrive later, out of order. */
function createFaultyFetch(faults, delayedRequests) {
  const remainingFaults = [...faults];
  return async (url, init) => {
    const nextFault = remainingFaults.shift() ?? 'none';
    if (nextFault === 'delay' || nextFault === 'repeatLater') {
      delayedRequests.push(async () => (await fetch(url, init)).text());
    }
    if (nextFault === 'none' || nextFault === 'repeatLater') {
      return fetch(url, init);
    }
    if (nextFault === 'dropResponse') {
      await (await fetch(url, init)).text();
    }
    throw new TypeError('Network request failed');
  };
}

/** Runs the steps, then lets the network recover. Returns the last version written of each record. */
async function runSteps(steps, devices) {
  const latestVersions = new Map();
  const delayedRequests = [];

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    if (step.kind === 'save') {
      const entry = {
        id: step.id,
        startDate: '2027-03-01',
        endDate: null,
        flow: 'light',
        symptoms: [`version${stepIndex}`],
      };
      await device.records.saveRecord('cycleEntry', entry);
      latestVersions.set(step.id, entry);
    } else if (step.kind === 'delete') {
      await device.records.deleteRecord('cycleEntry', step.id);
      latestVersions.delete(step.id);
    } else if (step.kind === 'sync') {
      await device
        .syncThrough(createFaultyFetch(step.faults, delayedRequests))
        .catch((error) => expect(isConnectionError(error)).toBe(true));
    } else {
      await delayedRequests.splice(step.position % delayedRequests.length, 1)[0]?.();
    }
  }

  await Promise.all(delayedRequests.map((sendRequest) => sendRequest()));
  for (const device of [...devices, ...devices]) {
    await device.syncThrough();
  }
  return latestVersions;
}

test("under dropped, repeated and reordered requests, two devices converge on each record's latest version", async ({
  backend,
}) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const { token } = await backend.createSession({ email: `${randomUUID()}@example.org` });
      let editCount = 0;
      const options = {
        apiUrl: backend.apiUrl,
        token,
        getServerTime: () => new Date(FIRST_EDIT_TIME_MS + 1000 * editCount++),
      };
      const devices = [await createHeadlessDevice(options), await createHeadlessDevice(options)];

      const latestVersions = await runSteps(steps, devices);

      for (const { records } of devices) {
        expect(new Set(listEntities(records.getState(), 'cycleEntry'))).toEqual(
          new Set(latestVersions.values()),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20270322, numRuns: 100 });
});
