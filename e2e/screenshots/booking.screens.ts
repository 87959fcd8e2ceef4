import {
  createConfirmedBooking,
  createProfessional,
  createRequestedBooking,
  createSlot,
  markJoined,
  patchBooking,
} from '../support/booking';
import type { Device } from '../support/Device';
import { test } from './fixtures';

function getTimes(device: Device) {
  return device.getControl(device.t('booking.slots.chooseTime'), 'radiogroup').getByRole('radio');
}

test('booking: from topic to request', async ({ backend, device, captureScreen }) => {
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
  await device.tapControl(t('booking.filters.apply'));
  await device.tapControl('Dr Essi Lawson');
  await getTimes(device).first().click();
  await captureScreen('booking-slots-soon', device.getText(t('booking.slots.startsSoon')));
  await device.tapControl(/23/, 'radio');
  await getTimes(device).nth(2).click();
  await captureScreen(
    'booking-slots-held',
    getTimes(device).and(device.page.getByRole('radio', { checked: true })),
  );
  await device.tapControl(t('booking.slots.submit'));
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

  const professional = await createProfessional(backend);
  const slots = [
    await createSlot(backend, professional, { start: '2027-03-23T09:00:00Z' }),
    await createSlot(backend, professional, { start: '2027-03-23T15:00:00Z' }),
  ];
  await device.launchApp('/book?topic=sti');
  await device.tapControl('Akossiwa Mensah');
  await getTimes(device).first().waitFor();
  await backend.callApi('DELETE', `/slots/${slots[0].id}`, professional);
  await getTimes(device).first().click();
  await getTimes(device).nth(1).waitFor({ state: 'hidden' });
  await captureScreen('booking-slots-taken', device.getText(t('errors.slot_unavailable')));
  await backend.callApi('DELETE', `/slots/${slots[1].id}`, professional);
  await getTimes(device).last().click();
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

test('booking: past appointments', async ({ backend, device, captureScreen }) => {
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
});
