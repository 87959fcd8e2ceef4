import { buildCycleEntry } from '@test/factories';
import {
  createMemberApp,
  EMAIL,
  listRequests,
  listStoredKeys,
  OTHER_PIN,
  PIN,
} from '@test/privacyHelpers';
import { createTestApp } from '@test/renderApp';
import { waitFor } from '@testing-library/react-native';

import { DANGER_ALERT } from './urgentHelp/dangerAlert';

const UNSYNCED_ENTRY = buildCycleEntry('2027-02-01', { symptoms: ['headache'] });
const GUEST_PROFILE = { country: 'TG', language: 'fr', ageBand: '25+' };

async function createAppWithUnsyncedEntry() {
  const app = await createMemberApp();
  await app.setSwitch('network', 'offline');
  await app.saveRecord('cycleEntry', UNSYNCED_ENTRY);
  return app;
}

async function receiveUnauthorized(app) {
  app.server.revokeSessions();
  await app.setSwitch('network', 'online');
  await waitFor(() => expect(app.runtime.session.getState().status).toBe('signedOut'));
}

async function suspendSession(app) {
  await app.runtime.session.suspendSession();
  await app.setSwitch('network', 'online');
}

async function revokeSession(app) {
  await app.runtime.session.revokeSession();
  await app.setSwitch('network', 'online');
}

describe.each([
  ['a 401', receiveUnauthorized],
  ['a switch to another person', suspendSession],
  ['a forgotten PIN', revokeSession],
])('after %s', (_description, endSession) => {
  it('the same account uploads its unsynced record', async () => {
    const app = await createAppWithUnsyncedEntry();
    await endSession(app);

    await app.signIn();

    expect(app.server.getRecordLog(app.account.id).map(({ id }) => id)).toContain(
      UNSYNCED_ENTRY.id,
    );
  });

  it('another account neither sees nor uploads her records', async () => {
    const app = await createAppWithUnsyncedEntry();
    await endSession(app);

    await app.signIn({ email: 'ama@example.org' });

    expect([app.listRecords('cycleEntry'), app.server.getRecordLog(app.account.id)]).toEqual([
      [],
      [],
    ]);
  });

  it('a guest sees none of her records', async () => {
    const app = await createAppWithUnsyncedEntry();
    await endSession(app);

    await app.continueAsGuest();

    expect(app.listRecords('cycleEntry')).toEqual([]);
  });
});

describe('raw device storage', () => {
  it('holds no readable date, symptom, message or identity', async () => {
    const app = await createAppWithUnsyncedEntry();
    await app.account.values.setValue({ key: 'messages', initialValue: [] }, ['Je suis en retard']);

    const rawText = JSON.stringify(
      listStoredKeys(app).map((key) => [key, app.phone.disk.get(key)]),
    );

    expect(rawText).not.toMatch(
      new RegExp(`2027-0[23]-|headache|cycleEntry|en retard|"20-24"|${EMAIL}`),
    );
  });
});

describe('signIn', () => {
  it("keeps the adopted guest's danger alert", async () => {
    const app = createTestApp();
    const alert = { raisedAt: '2027-03-22T08:00:00.000Z' };
    await app.continueAsGuest();
    await app.account.values.setValue(DANGER_ALERT, alert);

    await app.runtime.session.signIn(app.server.createSession(), { shouldAdoptGuestRecords: true });

    expect(app.account.values.getValue(DANGER_ALERT)).toEqual(alert);
  });
});

describe('signOut', () => {
  it('leaves only the device state', async () => {
    const app = await createMemberApp();

    await app.runtime.session.signOut();

    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });

  it('revokes the token', async () => {
    const app = await createMemberApp();
    const { token } = app.account;

    await app.runtime.session.signOut();

    await waitFor(() => expect(listRequests(app, '/auth/sign-out')).toMatchObject([{ token }]));
  });

  it("leaves another person's suspended account whole", async () => {
    const app = await createAppWithUnsyncedEntry();
    const { id } = app.account;
    await suspendSession(app);
    await app.signIn({ email: 'ama@example.org' });

    await app.runtime.session.signOut();

    await app.runtime.session.resumeSession(id);
    expect(app.listRecords('cycleEntry')).toContainEqual(UNSYNCED_ENTRY);
  });

  it('signs out although the storage is full', async () => {
    const app = await createMemberApp();
    await app.setSwitch('storage', 'full');

    await Promise.allSettled([app.runtime.session.signOut()]);

    expect(app.runtime.session.getState().status).toBe('signedOut');
  });
});

describe('an unreadable key', () => {
  async function createUnreadableApp() {
    const app = await createAppWithUnsyncedEntry();
    await app.setSwitch('keystore', 'unreadable');
    return app;
  }

  it.each([
    ['a start', (app) => app.restartProcess()],
    ['a sign-in', (app) => app.runtime.session.signIn(app.server.createSession())],
  ])('makes %s write nothing', async (_description, openAccount) => {
    const app = await createUnreadableApp();
    const expectedDisk = new Map(app.phone.disk);

    await openAccount(app);

    expect(app.runtime.session.getState().status).toBe('unreadable');
    expect(app.phone.disk).toEqual(expectedDisk);
  });

  it('opens every record once it is readable again', async () => {
    const app = await createUnreadableApp();
    await app.restartProcess();
    await app.setSwitch('keystore', 'readable');

    await app.runtime.session.restoreSession();

    expect(app.listRecords('cycleEntry')).toContainEqual(UNSYNCED_ENTRY);
  });
});

describe('continueAsGuest', () => {
  it('opens an existing guest locked, whatever PIN is given', async () => {
    const { runtime } = createTestApp();
    await runtime.session.continueAsGuest(GUEST_PROFILE, PIN);
    await runtime.session.suspendSession();

    await runtime.session.continueAsGuest(GUEST_PROFILE, OTHER_PIN);

    expect(runtime.lock.getState().isLocked).toBe(true);
    await expect(runtime.lock.verifyPin(OTHER_PIN)).rejects.toMatchObject({
      code: 'pin_incorrect',
    });
  });

  it('ignores a PIN that outlived a reinstall', async () => {
    const { runtime } = createTestApp();
    await runtime.pins.writePin('guest', PIN);

    await runtime.session.continueAsGuest(GUEST_PROFILE);

    expect(runtime.lock.getState().hasPin).toBe(false);
  });
});
