import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakePhone } from '@dev/fakes/fakePhone';
import { createInMemoryServer } from '@dev/fakes/inMemoryServer';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { listEntities } from '@/lib/sync/records';
import { RuntimeProvider } from '@/providers/RuntimeProvider';
import { createRuntime } from '@/stores/runtime';
import { getActiveAccount } from '@/stores/sessionStore';

import { createNodeCipher } from './nodeCipher';

/** A Monday. */
export const START_TIME = '2027-03-22T09:00:00.000Z';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../src/app');

/** Stands in for Metro's `require.context`. */
const routeContext = Object.assign(
  (file) => jest.requireActual(path.join(ROUTES_DIRECTORY, file)),
  {
    keys: () =>
      readdirSync(ROUTES_DIRECTORY, { recursive: true })
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => `./${file}`),
  },
);

const runtimes = [];

// Storage and sync update screens on real timers, outside act(). Tests wait for the result instead.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await Promise.all(
    runtimes.splice(0).map((runtime) => getActiveAccount(runtime.session.getState())?.close()),
  );
});

/**
 * Creates a fresh install and its in-memory server, without rendering. `overrideServices` receives
 * the fakes and returns the ones to replace.
 */
export function createTestApp({ time = START_TIME, overrideServices = (_fakes) => ({}) } = {}) {
  const phone = createFakePhone();
  const serverHost = createFakePhone();
  phone.setTime(time);
  serverHost.setTime(time);
  const server = createInMemoryServer(serverHost.clock);
  const fakes = createFakeServices(phone, server);
  fakes.crypto.createCipher = createNodeCipher;
  const services = { ...fakes, ...overrideServices(fakes) };
  let runtime = startRuntime();
  let view;

  function startRuntime() {
    runtimes.push(createRuntime(services));
    return runtimes.at(-1);
  }

  const app = {
    phone,
    server,
    services,
    get runtime() {
      return runtime;
    },
    get account() {
      return getActiveAccount(runtime.session.getState());
    },
    async signIn(userFields = {}) {
      await act(async () => {
        await runtime.session.signIn(server.createSession(userFields));
        await app.account.sync.syncNow();
      });
    },
    async continueAsGuest(profile = {}) {
      await runtime.ready;
      await runtime.device.updateState({ consent: { version: 1 } });
      await runtime.session.continueAsGuest({
        country: 'TG',
        language: 'fr',
        ageBand: '20-24',
        ...profile,
      });
    },
    saveRecord: (type, data) => act(() => app.account.records.saveRecord(type, data)),
    listRecords: (type) => listEntities(app.account.records.getState(), type),
    syncNow: () => act(() => app.account.sync.syncNow()),
    setSwitch: (name, value) => act(async () => phone.setSwitch(name, value)),
    /** Moves only the phone's clock, while the app is in the background. */
    setPhoneTime: (nextTime) =>
      act(async () => {
        phone.setSwitch('app', 'background');
        phone.setTime(nextTime);
        phone.setSwitch('app', 'foreground');
      }),
    /** Moves the server's clock and the phone's. */
    async setTime(nextTime) {
      serverHost.setTime(nextTime);
      await app.setPhoneTime(nextTime);
    },
    async renderRoute(route = '/') {
      await runtime.ready;
      view = render(
        <RuntimeProvider runtime={runtime}>
          <ExpoRoot context={routeContext} location={route} />
        </RuntimeProvider>,
      );
      await act(async () => undefined);
    },
    /** Ends the process and starts it again on the same storage. Call `renderRoute` to show it. */
    async restartProcess() {
      view?.unmount();
      view = undefined;
      await app.account?.close();
      runtime = startRuntime();
      await runtime.ready;
    },
  };
  return app;
}

/** Renders `route` for a signed-in member who has `records`, given as `{ type: [data, ...] }`. */
export async function renderSignedInApp(route = '/', { user = {}, records = {}, ...options } = {}) {
  const app = createTestApp(options);
  await app.signIn(user);
  for (const [type, entities] of Object.entries(records)) {
    for (const entity of entities) {
      await app.saveRecord(type, entity);
    }
  }
  await app.renderRoute(route);
  return app;
}

export async function tapControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
export async function pickValue(fieldLabel, value) {
  await tapControl(new RegExp(`^${fieldLabel}`));
  await typeText('Picker value', value);
  await tapControl('OK');
}
