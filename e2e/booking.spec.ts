import {
  createConfirmedBooking,
  createProfessional,
  createRequestedBooking,
  createSlot,
  listSlots,
  PROFESSIONAL_EMAIL,
} from './support/booking';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const TOMORROW_MORNING = '2027-03-23T10:30:00Z';
const TOMORROW_AFTERNOON = '2027-03-23T15:00:00Z';

async function openSlotSheet(device: Device) {
  await device.launchApp('/book?topic=contraception');
  await device.tapControl('Akossiwa Mensah');
}

test('acceptance 6: a declined booking shows declined, and its slot is open again', async ({
  backend,
  device,
  openDevice,
}) => {
  const professional = await createProfessional(backend);
  await createSlot(backend, professional, { start: TOMORROW_MORNING });
  await device.signIn();
  await openSlotSheet(device);
  await device.tapControl('10 h 30', 'radio');
  await device.tapControl('Demander ce rendez-vous');
  await device.tapControl('Voir mes rendez-vous');
  const proDevice = await openDevice();
  await proDevice.signIn({ email: PROFESSIONAL_EMAIL });

  await proDevice.tapControl('Refuser');
  await proDevice.tapControl('Oui, refuser');

  // The visible list polls, so the answer arrives without any action on the member's phone.
  await expect(device.getText('Demande non retenue')).toBeVisible({ timeout: 60_000 });
  await device.tapControl('Passés', 'tab');
  await expect(device.getText('Refusé')).toBeVisible();
  expect(await listSlots(backend, professional)).toMatchObject([{ state: 'open' }]);
  await openSlotSheet(device);
  await expect(device.getControl('10 h 30', 'radio')).toBeVisible();
});

test('acceptance 7: cancelling 1 h before is refused with the 2-hour notice', async ({
  backend,
  device,
  openDevice,
}) => {
  const professional = await createProfessional(backend);
  const member = await device.signIn();
  await createRequestedBooking(backend, { member, professional, start: '2027-03-22T10:00:00Z' });
  const proDevice = await openDevice();
  await proDevice.signIn({ email: PROFESSIONAL_EMAIL });
  await proDevice.tapControl('Accepter');
  await expect(proDevice.getText(/Ouvre à 9.h.50/)).toBeVisible();
  await device.launchApp('/consult');
  await device.tapControl(/Confirmé/);

  await device.tapControl('Annuler le rendez-vous');

  await expect(device.getText('On ne peut plus annuler moins de 2 heures avant')).toBeVisible();
  expect(await listSlots(backend, professional)).toMatchObject([{ state: 'booked' }]);
});

test('a member books a later day in six taps from Home', async ({ backend, device }) => {
  const professional = await createProfessional(backend);
  await createSlot(backend, professional, { start: TOMORROW_MORNING });
  await createSlot(backend, professional, { start: '2027-03-25T16:30:00Z' });
  await device.signIn();

  await device.tapControl('Rendez-vous');
  await device.tapControl('Contraception');
  await device.tapControl('Akossiwa Mensah');
  await device.tapControl('jeudi 25 mars', 'radio');
  await device.tapControl('16 h 30', 'radio');
  await device.tapControl('Demander ce rendez-vous');

  await expect(device.getText('Demande envoyée')).toBeVisible();
});

test('a slot taken by another member is refused, and the remaining times show', async ({
  backend,
  device,
}) => {
  const professional = await createProfessional(backend);
  const slot = await createSlot(backend, professional, { start: TOMORROW_MORNING });
  await createSlot(backend, professional, { start: TOMORROW_AFTERNOON });
  await device.signIn();
  await openSlotSheet(device);
  await expect(device.getControl('10 h 30', 'radio')).toBeVisible();
  const { token } = await backend.createSession({ email: 'ama@example.org' });
  await backend.callApi('PUT', `/slots/${slot.id}/hold`, { token });

  await device.tapControl('10 h 30', 'radio');

  await expect(device.getText('Ce créneau n’est plus disponible')).toBeVisible();
  await expect(device.getControl('10 h 30', 'radio')).toBeHidden();
  await expect(device.getControl('15 h', 'radio')).toBeVisible();
});

test('a phone in Benin shows the appointment an hour later', async ({ backend, openDevice }) => {
  const professional = await createProfessional(backend);
  const device = await openDevice({ timezoneId: 'Africa/Porto-Novo' });
  const member = await device.signIn();
  await createConfirmedBooking(backend, { member, professional, start: TOMORROW_MORNING });

  await device.launchApp('/consult');

  await expect(device.getControl('Demain à 11 h 30')).toBeVisible();
});

test('Join on Home opens the consultation room', async ({ backend, device }) => {
  const professional = await createProfessional(backend);
  const member = await device.signIn();
  const { id } = await createConfirmedBooking(backend, {
    member,
    professional,
    start: '2027-03-22T09:08:00Z',
  });
  await device.syncNow();

  await device.tapControl('Rejoindre');

  await expect(device.page).toHaveURL(new RegExp(`/consultation/${id}`));
});

test('a professional publishes two weeks of mornings at once', async ({ backend, device }) => {
  const professional = await createProfessional(backend);
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await device.tapControl('Créneaux', 'tab');
  await device.tapControl('Ajouter des créneaux');
  await device.tapControl('Chaque semaine', 'tab');

  await device.tapControl('Publier 60 créneaux');

  await expect(device.getControl('Retirer le créneau de 11 h 30')).toBeVisible();
  expect(await listSlots(backend, professional)).toHaveLength(60);
});

test('a professional removes a slot', async ({ backend, device }) => {
  const professional = await createProfessional(backend);
  await createSlot(backend, professional, { start: TOMORROW_MORNING });
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await device.tapControl('Créneaux', 'tab');

  await device.tapControl('Retirer le créneau de 10 h 30');

  await expect(device.getText('Aucun créneau à venir')).toBeVisible();
  expect(await listSlots(backend, professional)).toEqual([]);
});
