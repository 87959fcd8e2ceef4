import type { Locator } from '@playwright/test';

import type { Backend } from '../support/backend';
import {
  createConfirmedBooking,
  createProfessional,
  createRequestedBooking,
  createSlot,
  markJoined,
  patchBooking,
} from '../support/booking';
import type { Device } from '../support/Device';
import { expect } from '../support/fixtures';
import { test } from './fixtures';

function getTimes(device: Device) {
  return device.getControl(device.t('booking.slots.chooseTime'), 'radiogroup').getByRole('radio');
}

/** A sheet moves when its content loads and after a capture, so a click by position can miss. */
async function pressInSheet(control: Locator) {
  await control.click({ trial: true });
  await control.dispatchEvent('click');
}

async function selectInSheet(radio: Locator) {
  await pressInSheet(radio);
  await expect(radio).toBeChecked();
}

async function holdTime(device: Device, professionalName: string, timeIndex: number) {
  await device.launchApp('/book?topic=contraception');
  await device.tapControl(professionalName);
  await selectInSheet(getTimes(device).nth(timeIndex));
}

async function createHourlySlots(backend: Backend, professional, hours: number[]) {
  for (const hour of hours) {
    await createSlot(backend, professional, { start: `2027-03-23T${hour}:00:00Z` });
  }
}

test('booking: from topic to filters', async ({ backend, device, captureScreen }) => {
  const { t } = device;
  await backend.seedDatabase();
  await device.signIn();
  await device.tapControl(t('common.tabs.consult'), 'tab');
  await captureScreen(
    'booking-consult-empty',
    device.getText(t('booking.consult.empty.upcoming.title')),
  );
  await device.tapControl(t('booking.book'));
  await captureScreen('booking-topics', device.getText(t('booking.filters.topic')));
  await device.tapControl(t('booking.topics.contraception'));
  await captureScreen('booking-professionals', device.getText('Dr Essi Lawson'));
  await device.tapControl(t('booking.filters.anyModeChip'));
  await captureScreen('booking-filters', device.getText(t('booking.filters.title')));
});

test('booking: a slot within 2 hours', async ({ backend, device, captureScreen }) => {
  const { t } = device;
  await backend.seedDatabase();
  await device.signIn();
  await holdTime(device, 'Dr Essi Lawson', 0);
  await captureScreen('booking-slots-soon', device.getText(t('booking.slots.startsSoon')));
});

test('booking: from hold to request', async ({ backend, device, captureScreen }) => {
  const { t } = device;
  const professional = await createProfessional(backend);
  await device.signIn();
  await createHourlySlots(backend, professional, [10, 11, 12, 13]);
  await holdTime(device, 'Akossiwa Mensah', 2);
  await captureScreen('booking-slots-held', device.getControl(t('booking.slots.submit')));

  await createHourlySlots(backend, professional, [14, 15, 16, 17, 18]);
  await holdTime(device, 'Akossiwa Mensah', 1);
  await captureScreen('booking-slots-collapsed', device.getText(t('booking.slots.showAllTimes')));
  await device.setTime('2027-03-22T09:30:00Z');
  await captureScreen('booking-slots-expired', device.getText(t('booking.slots.holdExpired')));

  await pressInSheet(device.getControl(t('booking.slots.submit')));
  await captureScreen('booking-sent', device.getText(t('booking.sent.title')));
});

test('booking: nothing available', async ({ backend, device, captureScreen }) => {
  const { t } = device;
  await device.continueAsGuest();
  await device.tapControl(t('common.tabs.consult'), 'tab');
  await captureScreen('booking-guest', device.getText(t('booking.signInMessage')));
  await device.signIn();
  await device.launchApp('/book?topic=sti');
  await captureScreen('booking-no-match', device.getText(t('booking.professionals.empty.title')));
  await device.tapControl(t('booking.filters.anyModeChip'));
  await selectInSheet(device.getControl(t('booking.modes.video'), 'radio'));
  await pressInSheet(device.getControl(t('booking.filters.apply')));
  await captureScreen(
    'booking-widen-mode',
    device.getText(t('booking.professionals.empty.widenMode')),
  );

  const professional = await createProfessional(backend);
  const slots = [
    await createSlot(backend, professional, { start: '2027-03-23T09:00:00Z' }),
    await createSlot(backend, professional, { start: '2027-03-23T15:00:00Z' }),
  ];
  await device.launchApp('/book?topic=sti');
  await device.tapControl('Akossiwa Mensah');
  await getTimes(device).first().waitFor();
  await backend.callApi('DELETE', `/slots/${slots[0].id}`, professional);
  await pressInSheet(getTimes(device).first());
  await getTimes(device).nth(1).waitFor({ state: 'hidden' });
  await captureScreen('booking-slots-taken', device.getText(t('errors.slot_unavailable')));
  await backend.callApi('DELETE', `/slots/${slots[1].id}`, professional);
  await pressInSheet(getTimes(device).last());
  await captureScreen('booking-slots-empty', device.getText(t('booking.slots.empty')));
});

test('booking: loading and failures', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.launchApp('/appointments/unknown');
  await captureScreen('booking-detail-not-found', device.getText(t('booking.detail.notFound')));
  await device.page.route(/\/pros\?/, () => undefined);
  await device.launchApp('/book?topic=sti');
  await captureScreen('booking-loading', device.getControl(t('common.loading'), 'progressbar'));
  await device.setSwitch('network', 'offline');
  await device.launchApp('/book?topic=sti');
  await captureScreen('booking-offline', device.getText(t('common.offline.message')));
});

test('booking: open appointments', async ({ backend, device, captureScreen }) => {
  const { t } = device;
  const participants = {
    member: await device.signIn({ displayName: 'Afi' }),
    professional: await createProfessional(backend),
  };
  const joinable = await createConfirmedBooking(backend, {
    ...participants,
    start: '2027-03-22T09:10:00Z',
    mode: 'video',
  });
  const answered = await createRequestedBooking(backend, {
    ...participants,
    start: '2027-03-23T10:30:00Z',
  });
  const requested = await createRequestedBooking(backend, {
    ...participants,
    start: '2027-03-26T15:00:00Z',
  });
  await device.launchApp(`/appointments/${requested.id}`);
  await captureScreen('booking-detail-requested', device.getText(t('booking.states.requested')));
  await device.tapControl(t('booking.cancellation.requested.action'));
  await captureScreen('booking-withdraw', device.getText(t('booking.cancellation.message')));

  await patchBooking(backend, participants.professional, answered.id, 'accept');
  await device.launchApp('/home');
  await captureScreen('booking-home', device.getText(t('booking.updates.confirmed')));
  await device.tapControl(new RegExp(`^${t('booking.updates.open')}$`));
  await captureScreen(
    'booking-detail-confirmed',
    device.getText(t('booking.cancellation.confirmed.action')),
  );
  await device.launchApp(`/appointments/${joinable.id}`);
  await device.tapControl(t('booking.cancellation.confirmed.action'));
  await captureScreen('booking-detail-too-late', device.getText(t('errors.cancellation_too_late')));
  await device.setSwitch('network', 'offline');
  await device.launchApp('/consult');
  await captureScreen('booking-consult-offline', device.getText(t('booking.states.requested')));
});

test('booking: past appointments', async ({ backend, device, openDevice, captureScreen }) => {
  const { t } = device;
  const professional = await createProfessional(backend);
  const participants = { member: await device.signIn(), professional };
  const declined = await createRequestedBooking(backend, {
    ...participants,
    start: '2027-03-24T09:00:00Z',
  });
  await patchBooking(backend, professional, declined.id, 'decline');
  const done = await createConfirmedBooking(backend, {
    ...participants,
    start: '2027-03-22T10:00:00Z',
    mode: 'video',
  });
  const proAbsent = await createConfirmedBooking(backend, {
    ...participants,
    start: '2027-03-22T11:00:00Z',
  });
  await createConfirmedBooking(backend, { ...participants, start: '2027-03-22T15:00:00Z' });
  await markJoined(backend, proAbsent.id, 'member');
  await markJoined(backend, done.id, 'member');
  await markJoined(backend, done.id, 'pro');
  await device.setTime('2027-03-23T09:00:00Z');
  await backend.callApi('PUT', `/consultations/${done.id}/note`, {
    token: professional.token,
    body: {
      text: 'Nous avons parlé de l’implant et de la pilule. Passez au centre de santé cette semaine pour faire votre choix.',
    },
  });

  await device.launchApp('/consult?list=past');
  await captureScreen('booking-consult-past', device.getText(t('booking.states.done')));
  await device.launchApp(`/appointments/${done.id}`);
  await captureScreen('booking-detail-done', device.getText('Nous avons parlé'));
  await device.launchApp(`/appointments/${proAbsent.id}`);
  await captureScreen('booking-detail-pro-absent', device.getText(t('booking.bookAgain')));

  await backend.callApi('POST', '/me/deletion', professional);
  await backend.setTime('2027-03-31T09:00:00Z');
  await backend.runJobs();
  const newDevice = await openDevice();
  await newDevice.signIn();
  await newDevice.launchApp(`/appointments/${done.id}`);
  await captureScreen(
    'booking-detail-former-professional',
    newDevice.getText(t('booking.formerProfessional.name')),
  );
});
