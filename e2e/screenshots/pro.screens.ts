import type { Backend } from '../support/backend';
import {
  createConfirmedBooking,
  createProfessional,
  createRequestedBooking,
  createSlot,
  markJoined,
  markSuspended,
  patchBooking,
  PROFESSIONAL_EMAIL,
} from '../support/booking';
import { test } from './fixtures';

/** Fills Tuesday 23 March, as seen at 10:25. */
async function createWorkingDay(backend: Backend, language: string) {
  const professional = await createProfessional(backend, {
    language,
    countries: ['TG', 'BJ'],
    languages: ['fr', 'en'],
  });

  async function addBooking(createBooking, displayName: string, ageBand: string, options: object) {
    const member = await backend.createSession({
      email: `member.${displayName}@example.org`,
      displayName,
      ageBand,
    });
    return createBooking(backend, { member, professional, ...options });
  }

  const done = await addBooking(createConfirmedBooking, 'Ama', '25+', {
    start: '2027-03-23T08:00:00Z',
    topic: 'prenatal',
  });
  await addBooking(createConfirmedBooking, 'Yawa', '20-24', {
    start: '2027-03-23T09:00:00Z',
    topic: 'advice',
  });
  const current = await addBooking(createConfirmedBooking, 'Afi', '20-24', {
    start: '2027-03-23T10:30:00Z',
    mode: 'video',
  });
  await addBooking(createConfirmedBooking, 'Kafui', '15-19', {
    start: '2027-03-23T11:00:00Z',
    topic: 'sti',
  });
  await addBooking(createConfirmedBooking, 'Abla', '25+', {
    start: '2027-03-24T15:00:00Z',
    mode: 'video',
  });
  await addBooking(createRequestedBooking, '', '15-19', {
    start: '2027-03-23T16:00:00Z',
    topic: 'advice',
    durationMin: 15,
  });
  await addBooking(createRequestedBooking, 'Sika', '25+', {
    start: '2027-03-25T15:00:00Z',
    topic: 'prenatal',
    country: 'BJ',
    mode: 'video',
  });
  await addBooking(createRequestedBooking, 'Dede', '<15', {
    start: '2027-03-26T09:30:00Z',
    topic: 'advice',
  });
  const declined = await addBooking(createRequestedBooking, 'Eya', '20-24', {
    start: '2027-03-23T14:00:00Z',
  });
  await patchBooking(backend, professional, declined.id, 'decline');
  await createSlot(backend, professional, { start: '2027-03-23T14:30:00Z', mode: 'video' });
  await createSlot(backend, professional, { start: '2027-04-01T09:00:00Z' });
  await markJoined(backend, done.id, 'member');
  await markJoined(backend, done.id, 'pro');
  await markJoined(backend, current.id, 'member');
  return { done, current };
}

test('pro: a working day', async ({ backend, device, language, captureScreen }) => {
  const { t } = device;
  const { done, current } = await createWorkingDay(backend, language);
  await device.setTime('2027-03-23T10:25:00Z');
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await captureScreen('pro-day', device.getText(t('pro.day.memberWaiting')));
  await device.tapControl(t('pro.tabs.slots'), 'tab');
  await captureScreen('pro-slots', device.getText(t('pro.slots.clearDay')));
  await device.tapControl(t('common.tabs.me'), 'tab');
  await captureScreen('pro-profile', device.getText(t('pro.profile.changeHint')));
  await device.tapControl(t('pro.tabs.requests'), 'tab');
  await captureScreen('pro-requests', device.getText('Dede'));
  await device.getControl(t('pro.requests.decline')).first().click();
  await captureScreen('pro-decline', device.getText(t('pro.requests.declineMessage')));
  await device.launchApp('/slots');
  await device.tapControl(t('pro.slots.clearDay'));
  await captureScreen('pro-clear-day', device.getText(t('pro.slots.clearDayTitle')));
  await device.launchApp('/history');
  await captureScreen('pro-history', device.getText(t('booking.states.declined')));
  await device.launchApp(`/bookings/${current.id}`);
  await captureScreen('pro-detail-confirmed', device.getText(t('pro.explanations.confirmed')));
  await device.launchApp(`/bookings/${done.id}`);
  await captureScreen('pro-detail-done', device.getText(t('consultation.note.write')));
});

test('pro: empty states and the slot editor', async ({
  backend,
  device,
  language,
  captureScreen,
}) => {
  const { t } = device;
  await createProfessional(backend, { language });
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await captureScreen('pro-day-empty', device.getText(t('pro.day.empty.message')));
  await device.tapControl(t('pro.tabs.requests'), 'tab');
  await captureScreen('pro-requests-empty', device.getText(t('pro.requests.empty.title')));
  await device.tapControl(t('pro.tabs.slots'), 'tab');
  await captureScreen('pro-slots-empty', device.getText(t('pro.slots.empty.title')));
  await device.tapControl(t('pro.slots.add'));
  await captureScreen('pro-slot-form', device.getText(t('pro.slotForm.duration')));
  await device.tapControl(t('pro.slotForm.kinds.repeated'), 'tab');
  await captureScreen('pro-slot-form-repeated', device.getText(t('pro.slotForm.weekdays')));
  await device.pickValue(t('pro.slotForm.startTime'), '12:30');
  await captureScreen(
    'pro-slot-form-error',
    device.getText(t('pro.slotForm.errors.rangeTooShort')),
  );
  await device.launchApp('/history');
  await captureScreen('pro-history-empty', device.getText(t('pro.history.empty.title')));
  await device.setSwitch('network', 'offline');
  await device.launchApp('/slots');
  await captureScreen('pro-slots-offline', device.getText(t('common.offline.message')));
});

test('pro: not yet verified', async ({ backend, device, language, captureScreen }) => {
  await createProfessional(backend, { language, specialty: 'doctor', verified: false });
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await captureScreen(
    'pro-day-unverified',
    device.getText(device.t('pro.status.unverified.title')),
  );
});

test('pro: suspended', async ({ backend, device, language, captureScreen }) => {
  const { user } = await createProfessional(backend, { language });
  await markSuspended(backend, user.id);
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await captureScreen('pro-day-suspended', device.getText(device.t('pro.status.suspended.title')));
});
