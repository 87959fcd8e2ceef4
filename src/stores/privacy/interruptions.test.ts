import { createMemberApp, listStoredKeys, PIN } from '@test/privacyHelpers';
import { buildCycleEntry } from '@test/factories';
import { createTestApp } from '@test/renderApp';

import { StorageWriteError } from '@/lib/storage/errors';

function rejectNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

function rejectDeviceStateWrites({ keyValues }) {
  const { writeValues } = keyValues;
  jest
    .spyOn(keyValues, 'writeValues')
    .mockImplementation((entries) =>
      entries.some(([key]) => key === 'karite/device')
        ? Promise.reject(new Error('database or disk is full'))
        : writeValues(entries),
    );
}

describe('a restart', () => {
  it('finishes an offline deletion that stopped before the wipe', async () => {
    const app = await createMemberApp();
    await app.setSwitch('network', 'offline');
    rejectNextCall(app.services.keyValues, 'removeValues');
    await Promise.allSettled([app.runtime.session.deleteAccount()]);

    await app.restartProcess();

    expect(listStoredKeys(app)).toEqual(['karite/device', 'secret/deletionTokens']);
  });

  it('finishes a sign-out that stopped after the records were removed', async () => {
    const app = await createMemberApp();
    rejectNextCall(app.services.secrets, 'removeSecret');
    await Promise.allSettled([app.runtime.session.signOut()]);

    await app.restartProcess();

    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });

  it.each(['writable', 'full'])('keeps a session expired on a %s disk', async (storageState) => {
    const app = await createMemberApp();
    await app.setSwitch('storage', storageState);
    await Promise.allSettled([app.runtime.session.revokeSession()]);

    await app.restartProcess();

    expect(app.runtime.session.getState()).toEqual({ status: 'signedOut', hasExpired: true });
  });
});

describe('a full disk', () => {
  it('leaves the guest whole when the last write of its adoption fails', async () => {
    const app = createTestApp();
    await app.continueAsGuest();
    await app.saveRecord('cycleEntry', buildCycleEntry());
    rejectDeviceStateWrites(app.services);
    await Promise.allSettled([
      app.runtime.session.signIn(app.server.createSession(), { shouldAdoptGuestRecords: true }),
    ]);

    await app.restartProcess();

    expect(app.listRecords('cycleEntry')).toHaveLength(1);
  });

  it('is reported when a PIN attempt cannot be stored', async () => {
    const app = await createMemberApp();
    rejectNextCall(app.services.secrets, 'writeSecret');

    await expect(app.runtime.lock.verifyPin(PIN)).rejects.toBeInstanceOf(StorageWriteError);
  });
});
