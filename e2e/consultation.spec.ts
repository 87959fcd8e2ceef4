import { patchBooking } from './support/booking';
import {
  bookConsultation,
  endConsultation,
  enterRoom,
  getBubble,
  getComposer,
  getNoteInput,
  listStoredMessages,
  sendMessage,
  startConsultation,
} from './support/consultation';
import { expect, test } from './support/fixtures';

test('acceptance 8: a message sent in airplane mode is pending, then sends', async ({
  openDevice,
}) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice);
  const body = 'Je suis toujours là';

  await memberDevice.setSwitch('network', 'offline');
  await sendMessage(memberDevice, body);
  await expect(getBubble(memberDevice, body)).toContainText('En attente');
  await expect(proDevice.getText('Hors ligne')).toBeVisible();
  await expect(getBubble(proDevice, body)).toHaveCount(0);

  await memberDevice.setSwitch('network', 'online');
  await expect(getBubble(memberDevice, body)).toHaveAccessibleName(/Envoyé$/);
  await expect(getBubble(proDevice, body)).toHaveCount(1);
});

test('Join on Home opens the waiting room', async ({ device }) => {
  await bookConsultation(device);
  await device.syncNow();

  await device.tapControl(device.t('booking.join'));

  await expect(device.getText('Vous êtes au bon endroit')).toBeVisible();
});

test('the professional sees that the member is typing', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice);

  await getComposer(memberDevice).fill('Bonj');

  await expect(proDevice.getControl('Afi écrit', 'status')).toBeVisible();
});

test('a queued message is delivered from Home after a restart', async ({ device, backend }) => {
  const { booking, member } = await bookConsultation(device);
  await enterRoom(device, booking.id);
  await device.setSwitch('network', 'offline');
  await sendMessage(device, 'Bonjour');

  await device.launchApp('/');
  await device.setSwitch('network', 'online');

  await expect
    .poll(() => listStoredMessages(backend, member, booking.id))
    .toMatchObject([{ body: 'Bonjour' }]);
});

test('only the message written after the end is not delivered', async ({ openDevice, backend }) => {
  const { memberDevice, professional, booking } = await startConsultation(openDevice);
  await memberDevice.setSwitch('network', 'offline');
  await sendMessage(memberDevice, 'Avant la fin');
  await backend.setTime('2027-03-22T09:20:00.000Z');
  await patchBooking(backend, professional, booking.id, 'done');
  await memberDevice.setTime('2027-03-22T09:25:00.000Z');
  await sendMessage(memberDevice, 'Après la fin');

  await memberDevice.setSwitch('network', 'online');

  await expect(getBubble(memberDevice, 'Avant la fin')).toHaveAccessibleName(/Envoyé$/);
  await expect(getBubble(memberDevice, 'Après la fin')).toContainText('Non remis');
});

test('the member sees the note as soon as it is shared', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice);
  await endConsultation(proDevice);
  await getNoteInput(proDevice).fill('Revenez dans trois mois.');

  await proDevice.tapControl('Partager la note');

  await expect(memberDevice.getText('Revenez dans trois mois.')).toBeInViewport();
});

test("the appointment's detail opens the transcript days later", async ({ openDevice }) => {
  const { memberDevice, proDevice, booking } = await startConsultation(openDevice);
  await sendMessage(proDevice, 'Bonjour Afi');
  await expect(getBubble(memberDevice, 'Bonjour Afi')).toBeVisible();
  await endConsultation(proDevice);
  await memberDevice.setTime('2027-03-25T09:00:00.000Z');
  await memberDevice.launchApp(`/appointments/${booking.id}`);

  await memberDevice.tapControl(memberDevice.t('booking.detail.transcript'));

  await expect(getBubble(memberDevice, 'Bonjour Afi')).toBeVisible();
});

test('a message taller than the screen is shown from its first line', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice);

  await sendMessage(proDevice, `Conseils${'\nligne'.repeat(60)}`);

  const bubble = getBubble(memberDevice, 'Conseils');
  await expect.poll(async () => (await bubble.boundingBox()).y).toBeGreaterThan(0);
});

test('a member whose professional is absent can book again', async ({ device, backend }) => {
  const { booking } = await bookConsultation(device);
  await enterRoom(device, booking.id);
  await expect(device.getText(/^Pas encore là$/)).toBeVisible();
  await device.setTime('2027-03-22T09:21:00.000Z');
  await backend.runJobs();

  await device.tapControl('Reprendre rendez-vous');

  await expect(device.page).toHaveURL(/\/book$/);
});
