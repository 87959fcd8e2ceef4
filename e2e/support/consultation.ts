import { expect } from '@playwright/test';

import type { Backend } from './backend';
import { createConfirmedBooking, createProfessional, PROFESSIONAL_EMAIL } from './booking';
import type { Device } from './Device';

/** Five minutes after the default start time, so the room is open. */
export const SLOT_START = '2027-03-22T09:05:00.000Z';
export const CALL_TIMEOUT = { timeout: 45_000 };

/** Signs a member in on `device` and gives her a confirmed booking. */
export async function bookConsultation(device: Device, slot = {}) {
  const { backend, language } = device;
  const professional = await createProfessional(backend, { language });
  const member = await device.signIn({ displayName: 'Afi' });
  const options = { member, professional, start: SLOT_START, ...slot };
  return { booking: await createConfirmedBooking(backend, options), member, professional };
}

export async function enterRoom(device: Device, bookingId: string) {
  await device.launchApp(`/consultation/${bookingId}`);
  await expect(getComposer(device)).toBeVisible();
}

export async function enterRoomAsProfessional(device: Device, bookingId: string) {
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await enterRoom(device, bookingId);
}

/** Two phones in the same room. */
export async function startConsultation(openDevice: () => Promise<Device>, slot = {}) {
  const memberDevice = await openDevice();
  const proDevice = await openDevice();
  const consultation = await bookConsultation(memberDevice, slot);
  await enterRoom(memberDevice, consultation.booking.id);
  await enterRoomAsProfessional(proDevice, consultation.booking.id);
  for (const device of [memberDevice, proDevice]) {
    await expect(device.getText(device.t('consultation.presence.online'))).toBeVisible();
  }
  return { ...consultation, memberDevice, proDevice };
}

export function getComposer({ page, t }: Device) {
  return page.getByRole('textbox', { name: t('chat.input') });
}

export function getBubble({ page }: Device, body: string) {
  return page.getByRole('article').filter({ hasText: body });
}

export async function sendMessage(device: Device, body: string) {
  await getComposer(device).fill(body);
  await device.tapControl(device.t('chat.send'));
  await expect(getComposer(device)).toHaveValue('');
}

export async function listStoredMessages(backend: Backend, { token }, bookingId: string) {
  return (await backend.callApi('GET', `/consultations/${bookingId}`, { token })).messages;
}

export async function startCall(device: Device, media: 'video' | 'audio') {
  await device.tapControl(device.t('consultation.call.open'));
  await device.tapControl(device.t(`consultation.call.choice.${media}.title`));
  await expect(device.getText(device.t('consultation.call.choice.title'))).toBeHidden();
}

/** Resolves when this phone has decoded frames that came from the other. */
export async function waitForRemoteVideo({ page }: Device) {
  // The remote view precedes the self view.
  await expect(page.locator('video')).toHaveCount(2, CALL_TIMEOUT);
  const countFrames = () =>
    page
      .locator('video')
      .first()
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(countFrames, CALL_TIMEOUT).toBeGreaterThan(5);
}

export async function startVideoCall(openDevice: () => Promise<Device>) {
  const consultation = await startConsultation(openDevice, { mode: 'video' });
  await startCall(consultation.memberDevice, 'video');
  await startCall(consultation.proDevice, 'video');
  await waitForRemoteVideo(consultation.memberDevice);
  return consultation;
}

export async function endConsultation(proDevice: Device) {
  await proDevice.tapControl(proDevice.t('consultation.end.action'));
  await proDevice.tapControl(proDevice.t('consultation.end.confirm'));
}

export function getNoteInput({ page, t }: Device) {
  return page.getByLabel(t('consultation.note.label'));
}
