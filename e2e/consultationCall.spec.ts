import {
  CALL_TIMEOUT,
  getBubble,
  sendMessage,
  startCall,
  startConsultation,
  startVideoCall,
  waitForRemoteVideo,
} from './support/consultation';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

function listLiveTrackKinds({ page }: Device) {
  return page.evaluate(() =>
    window.preview.phone
      .listEvents('mediaCapture')
      .flatMap((stream: MediaStream) => stream.getTracks())
      .filter((track) => track.readyState === 'live')
      .map((track) => track.kind),
  );
}

test('both phones decode video frames from the other', async ({ openDevice }) => {
  const { proDevice } = await startVideoCall(openDevice);

  await waitForRemoteVideo(proDevice);

  const isOwnCamera = await proDevice.page
    .locator('video')
    .first()
    .evaluate(({ srcObject }) =>
      window.preview.phone.listEvents('mediaCapture').includes(srcObject),
    );
  expect(isOwnCamera).toBe(false);
});

test('chat works beside the video', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startVideoCall(openDevice);

  await sendMessage(memberDevice, 'Vous m’entendez ?');

  await expect(getBubble(proDevice, 'Vous m’entendez ?')).toBeInViewport();
});

test('a voice-only member connects without opening her camera', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice, { mode: 'video' });
  await startCall(proDevice, 'video');

  await startCall(memberDevice, 'audio');

  await expect(memberDevice.getText('Appel audio en cours')).toBeVisible(CALL_TIMEOUT);
  expect(await listLiveTrackKinds(memberDevice)).toEqual(['audio']);
});

test('a failing link steps both phones down to audio, then to chat', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startVideoCall(openDevice);

  await memberDevice.setSwitch('callLink', 'unusable');

  for (const device of [memberDevice, proDevice]) {
    await expect(device.getText(/Réseau faible.*sans vidéo/)).toBeVisible(CALL_TIMEOUT);
    await expect(device.getText(/Réseau faible.*par écrit/)).toBeVisible(CALL_TIMEOUT);
  }
});

test('video comes back when both retry after a step down', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startVideoCall(openDevice);
  await memberDevice.setSwitch('callLink', 'weak');
  await expect(proDevice.getText('Appel audio en cours')).toBeVisible(CALL_TIMEOUT);
  await memberDevice.setSwitch('callLink', 'good');

  await memberDevice.tapControl('Réessayer la vidéo');
  await proDevice.tapControl('Réessayer la vidéo');

  await waitForRemoteVideo(memberDevice);
  await expect(memberDevice.getControl('Réessayer la vidéo')).toBeHidden();
});

test('a denied camera switches both phones to chat', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startConsultation(openDevice, { mode: 'video' });
  await startCall(proDevice, 'video');
  await memberDevice.setSwitch('callCamera', 'denied');

  await startCall(memberDevice, 'video');

  await expect(memberDevice.getText(/non autorisé.*par écrit/)).toBeVisible();
  await expect(proDevice.getText(/Afi n’a pas autorisé.*par écrit/)).toBeVisible();
});

test('leaving the room releases the camera and microphone of both', async ({ openDevice }) => {
  const { memberDevice, proDevice } = await startVideoCall(openDevice);

  await memberDevice.tapControl('Retour');

  await expect.poll(() => listLiveTrackKinds(memberDevice)).toEqual([]);
  await expect.poll(() => listLiveTrackKinds(proDevice)).toEqual([]);
});
