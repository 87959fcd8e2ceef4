import { randomUUID } from 'node:crypto';

import { createRequestedBooking, patchBooking } from '../support/booking';
import {
  bookConsultation,
  CALL_TIMEOUT,
  enterRoom,
  enterRoomAsProfessional,
  getBubble,
  getComposer,
  getNoteInput,
  sendMessage,
  startCall,
  startConsultation,
  startVideoCall,
  waitForRemoteVideo,
} from '../support/consultation';
import { expect } from '../support/fixtures';
import { test } from './fixtures';

const NOTE =
  'Nous avons parlé de l’implant et de la pilule. Passez au centre de santé cette semaine.';
const AFTER_JOIN_DEADLINE = '2027-03-22T09:21:00.000Z';

test('consultation: before the room opens', async ({ device, backend, captureScreen }) => {
  const { t, page } = device;
  const { booking, ...participants } = await bookConsultation(device, {
    start: '2027-03-23T10:30:00.000Z',
  });
  await device.launchApp(`/consultation/${booking.id}`);
  await captureScreen(
    'consultation-early',
    device.getText(t('consultation.unavailable.upcoming.title')),
  );

  const request = await createRequestedBooking(backend, {
    ...participants,
    start: '2027-03-24T10:30:00.000Z',
  });
  await device.launchApp(`/consultation/${request.id}`);
  await captureScreen(
    'consultation-requested',
    device.getText(t('consultation.unavailable.requested.title')),
  );

  await device.launchApp(`/consultation/${randomUUID()}`);
  await captureScreen(
    'consultation-unknown',
    device.getText(t('consultation.unavailable.unknown.title')),
  );

  await page.route('**/consultations/**', () => undefined);
  await page.reload();
  await captureScreen('consultation-loading', page.getByRole('progressbar'));

  await device.setSwitch('network', 'offline');
  await page.reload();
  await captureScreen('consultation-load-offline', device.getText(t('common.offline.title')));
});

test('consultation: the member waits', async ({ device, backend, captureScreen }) => {
  const { t } = device;
  await enterRoom(device, (await bookConsultation(device)).booking.id);
  await captureScreen(
    'consultation-waiting',
    device.getText(new RegExp(`^${t('consultation.presence.awaited')}`)),
  );

  await getComposer(device).fill(`${NOTE} `.repeat(22));
  await captureScreen('consultation-counter', getComposer(device));
  await getComposer(device).fill(`${NOTE} `.repeat(24));
  await captureScreen('consultation-too-long', device.page.getByRole('alert'));

  await getComposer(device).fill('Bonjour');
  await device.setSwitch('storage', 'full');
  await device.tapControl(t('chat.send'));
  await captureScreen(
    'consultation-storage-full',
    device.getText(t('errors.storage_write_failed')),
  );
  await device.setSwitch('storage', 'writable');

  await device.setTime(AFTER_JOIN_DEADLINE);
  await backend.runJobs();
  await device.page.reload();
  await captureScreen('consultation-pro-absent', device.getText(t('consultation.ended.rebook')));
});

test('consultation: the professional waits', async ({
  device,
  openDevice,
  backend,
  captureScreen,
}) => {
  const { t } = device;
  const proDevice = await openDevice();
  await enterRoomAsProfessional(proDevice, (await bookConsultation(device)).booking.id);
  await captureScreen(
    'consultation-pro-waiting',
    proDevice.getText(t('consultation.presence.awaited')),
  );

  await proDevice.setTime(AFTER_JOIN_DEADLINE);
  await backend.runJobs();
  await captureScreen(
    'consultation-pro-no-show',
    proDevice.getText(t('consultation.ended.missedTitle')),
  );
});

test('consultation: chat and note', async ({ openDevice, backend, captureScreen }) => {
  const { memberDevice, proDevice, professional, booking } = await startConsultation(openDevice);
  const { t } = memberDevice;
  await sendMessage(proDevice, 'Bonjour, je vous écoute. Qu’est-ce qui vous amène ?');
  await sendMessage(memberDevice, 'Je voudrais choisir une contraception.');
  await captureScreen('consultation-pro-chat', getBubble(proDevice, 'Je voudrais'));
  await enterRoom(proDevice, booking.id);
  await expect(proDevice.getText(t('consultation.presence.online'))).toBeVisible();
  await getComposer(proDevice).fill('Bien sûr');
  await captureScreen(
    'consultation-typing',
    memberDevice.getText(t('consultation.presence.typing')),
  );
  await sendMessage(proDevice, 'Bien sûr. En avez-vous déjà utilisé une ?');
  await expect(getBubble(memberDevice, 'Bien sûr')).toBeVisible();

  await memberDevice.setSwitch('network', 'offline');
  await sendMessage(memberDevice, 'Non, c’est la première fois.');
  await captureScreen('consultation-offline', memberDevice.getText(t('chat.delivery.pending')));

  await proDevice.tapControl(t('consultation.note.open'));
  await getNoteInput(proDevice).fill(NOTE);
  await captureScreen('consultation-note-draft', proDevice.getText(t('consultation.note.saved')));
  await proDevice.tapControl(t('consultation.note.backToChat'));
  await proDevice.tapControl(t('consultation.end.action'));
  await captureScreen('consultation-end-dialog', proDevice.getText(t('consultation.end.title')));
  await patchBooking(backend, professional, booking.id, 'done');
  await captureScreen(
    'consultation-note-unshared',
    proDevice.getText(t('consultation.note.unshared')),
  );

  await memberDevice.setTime(AFTER_JOIN_DEADLINE);
  await sendMessage(memberDevice, 'Vous êtes encore là ?');
  await memberDevice.setSwitch('network', 'online');
  await captureScreen(
    'consultation-not-delivered',
    memberDevice.getText(t('chat.delivery.failed')),
  );

  await proDevice.launchApp('/day');
  await captureScreen('pro-day-note-unshared', proDevice.getText(t('pro.day.noteUnshared')));
  await proDevice.launchApp(`/consultation/${booking.id}`);
  await proDevice.tapControl(t('consultation.note.resumeDraft'));
  await captureScreen('consultation-note-share', proDevice.getText(t('consultation.note.share')));
  await proDevice.setSwitch('network', 'offline');
  await proDevice.tapControl(t('consultation.note.share'));
  await captureScreen(
    'consultation-note-pending',
    proDevice.getText(t('consultation.note.pending')),
  );
  await proDevice.setSwitch('network', 'online');
  await captureScreen('consultation-note-received', memberDevice.getText(NOTE));
});

test('consultation: starting a call', async ({ openDevice, captureScreen }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice, { mode: 'video' });
  const { t, page } = memberDevice;
  await captureScreen(
    'consultation-call-suggestion',
    memberDevice.getText(t('consultation.call.available')),
  );

  await memberDevice.setSwitch('callCamera', 'denied');
  await startCall(memberDevice, 'video');
  await captureScreen(
    'consultation-call-denied',
    memberDevice.getText(t('consultation.call.notice.openSettings')),
  );
  await memberDevice.setSwitch('callCamera', 'granted');
  await page.reload();

  await startCall(proDevice, 'video');
  await captureScreen(
    'consultation-call-waiting',
    proDevice.getText(t('consultation.call.status.waiting')),
  );
  await captureScreen(
    'consultation-call-invitation',
    memberDevice.getControl(t('consultation.call.answer')),
  );
  await memberDevice.tapControl(t('consultation.call.answer'));
  await captureScreen(
    'consultation-call-choice',
    memberDevice.getText(t('consultation.call.choice.title')),
  );
  await memberDevice.tapControl(t('consultation.call.choice.audio.title'));
  await captureScreen(
    'consultation-call-audio',
    memberDevice.getText(t('consultation.call.status.connected')),
  );

  await memberDevice.tapControl(t('consultation.call.controls.startVideo'));
  await waitForRemoteVideo(memberDevice);
  await sendMessage(proDevice, 'Je vous vois bien.');
  await captureScreen('consultation-call-video', getBubble(memberDevice, 'Je vous vois'));
  await proDevice.tapControl(t('consultation.call.controls.disableCamera'));
  await proDevice.tapControl(t('consultation.call.controls.mute'));
  await captureScreen(
    'consultation-call-peer-muted',
    memberDevice.getText(t('consultation.call.status.peerMuted')),
  );
});

test('consultation: a call degrades', async ({ openDevice, captureScreen }) => {
  const { memberDevice: device } = await startVideoCall(openDevice);
  for (const [linkQuality, media] of [
    ['weak', 'audio'],
    ['unusable', 'chat'],
  ]) {
    const retryButton = device.getControl(device.t(`consultation.call.notice.retry.${media}`));
    await device.setSwitch('callLink', linkQuality);
    await expect(retryButton).toBeVisible(CALL_TIMEOUT);
    await captureScreen(`consultation-call-fallback-${media}`, retryButton);
  }
});

test('consultation: the socket is unreachable', async ({ device, captureScreen }) => {
  await device.page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
  await enterRoom(device, (await bookConsultation(device, { mode: 'video' })).booking.id);
  await sendMessage(device, 'Bonjour');
  await captureScreen(
    'consultation-connection-lost',
    device.getText(device.t('consultation.connection.lost')),
  );
});

test('consultation: a full outbox', async ({ device, captureScreen }) => {
  const { t, page } = device;
  const { booking } = await bookConsultation(device);
  await enterRoom(device, booking.id);
  await device.setSwitch('network', 'offline');
  const outbox = Array.from({ length: 600 }, () => ({
    id: randomUUID(),
    bookingId: booking.id,
    body: 'Bonjour, est-ce que vous recevez mes messages ?',
    sentAt: booking.start,
    pending: true,
  }));
  await page.evaluate(
    (messages) =>
      window.preview.runtime.session
        .getState()
        .account.values.setValue({ key: 'roomOutbox' }, messages),
    outbox,
  );

  await getComposer(device).fill('Le réseau est faible ici.');
  await device.tapControl(t('chat.send'));
  await captureScreen('consultation-outbox-full', device.getText(t('consultation.outboxFull')));

  await page.getByRole('log').evaluate((thread) => (thread.scrollTop = 400));
  await captureScreen('consultation-scrolled-back', device.getControl(t('chat.showLatest')));
});
