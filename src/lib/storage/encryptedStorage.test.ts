import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { deleteEncryptedStorage, openEncryptedStorage } from './encryptedStorage';
import { StorageWriteError, UnreadableKeyError } from './errors';

const ENTRIES = [
  { key: 'record/cycleEntry/1', value: { startDate: '2027-03-01', symptoms: ['cramps'] } },
  { key: 'profile', value: { displayName: 'Adjoa Éwé' } },
];

async function createFilledStorage() {
  const disk = new Map();
  const services = createFakeStorage(createFakePhone(disk));
  const storage = await openEncryptedStorage(services, 'account');
  await storage.writeEntries(ENTRIES);
  return { disk, services, storage };
}

it('returns the written entries when it is opened again', async () => {
  const { services } = await createFilledStorage();

  const { initialEntries } = await openEncryptedStorage(services, 'account');

  expect(new Set(initialEntries)).toEqual(new Set(ENTRIES));
});

it('keeps keys and values out of raw storage', async () => {
  const { disk } = await createFilledStorage();

  expect(JSON.stringify([...disk])).not.toMatch(/cycleEntry|2027-03-01|cramps|profile|Adjoa/);
});

it("does not show one account's entries to another", async () => {
  const { services } = await createFilledStorage();

  expect((await openEncryptedStorage(services, 'other')).initialEntries).toEqual([]);
});

it('opens the other entries when one is damaged', async () => {
  const { disk, services } = await createFilledStorage();
  const [firstSlot] = await services.keyValues.listKeys();
  disk.set(firstSlot, 'damaged');

  expect(await openEncryptedStorage(services, 'account')).toMatchObject({
    initialEntries: [ENTRIES[1]],
    unreadableCount: 1,
  });
});

it('refuses to open, and changes nothing, when the key is lost', async () => {
  const { disk, services } = await createFilledStorage();
  await services.secrets.removeSecret('encryptionKey.account');
  const diskBefore = new Map(disk);

  await expect(openEncryptedStorage(services, 'account')).rejects.toThrow(UnreadableKeyError);
  expect(disk).toEqual(diskBefore);
});

it('refuses a write after it was closed', async () => {
  const { storage } = await createFilledStorage();
  await storage.close();

  await expect(storage.writeEntries(ENTRIES)).rejects.toThrow(StorageWriteError);
});

it('leaves neither values nor key after deletion', async () => {
  const { disk, services } = await createFilledStorage();

  await deleteEncryptedStorage(services, 'account');

  expect([...disk]).toEqual([]);
});
