import { buildCycleEntry } from '@test/factories';
import { buildChild, buildPregnancy, buildTwins, buildVisit } from '@test/pregnancyFactories';

import { test } from './fixtures';

test('baby: adding a child', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.saveRecord('pregnancy', buildPregnancy({ lmpDate: '2026-06-20' }));
  await device.launchApp('/tracking?section=baby');
  await captureScreen('baby-empty', device.getText(t('baby.empty.title')));
  await device.tapControl(t('baby.empty.action'));
  await device.tapControl(t('common.save'));
  await captureScreen('baby-form-error', device.getText(t('baby.form.errors.missing')));
  await device.pickValue(t('pregnancy.ending.birthDate'), '2027-03-22');
  await captureScreen('baby-form', device.getText(t('baby.form.endsPregnancy')));
  await device.tapControl(t('common.save'));
  await captureScreen('baby-tracker-first-day', device.getText(t('baby.fertility.title')));
});

test('baby: five weeks old', async ({ device, captureScreen }) => {
  const { t } = device;
  const child = buildChild({ birthDate: '2027-02-12' });
  const postnatal = { kind: 'postnatal', birthId: child.birthId };
  await device.signIn();
  await device.saveRecord('child', child);
  for (const visit of [
    { ...postnatal, contactNumber: 1, dateTime: '2027-02-12T15:00:00Z' },
    { ...postnatal, contactNumber: 3, dateTime: '2027-02-22T09:00:00Z' },
    { kind: 'vaccination', childId: child.id, contactNumber: 1, dateTime: '2027-02-13T09:00:00Z' },
  ]) {
    await device.saveRecord('visit', buildVisit({ ...visit, done: true }));
  }
  await captureScreen('baby-home', device.getText(child.name));
  await device.tapControl(t('common.tabs.tracking'), 'tab');
  await captureScreen('baby-tracker', device.getText(t('baby.fertility.title')));
  await device.tapControl(t('visits.kinds.postnatal.showAll'));
  await captureScreen('baby-postnatal-visits', device.getText(t('visits.add')));
  await device.tapControl(t('common.back'));
  await device.tapControl(t('visits.kinds.vaccination.showAll'));
  await captureScreen('baby-vaccinations', device.getText(t('visits.add')));
  await device.tapControl(t('visits.contacts.vaccinationWeek6.title'));
  await captureScreen('baby-vaccination-form', device.getText(t('visits.form.done')));
  await device.setTime('2027-05-28T09:00:00Z');
  await device.saveRecord('cycleEntry', buildCycleEntry('2027-05-10'));
  await device.launchApp();
  await captureScreen('baby-home-reminder', device.getText(t('visits.catchUpReminder')));
});

test('baby: twins and an older child', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  for (const child of [
    ...buildTwins({ birthDate: '2026-10-05', country: 'BF' }),
    buildChild({ name: 'Wendkouni Marie-Bénédicte', birthDate: '2024-06-01' }),
  ]) {
    await device.saveRecord('child', child);
  }
  await device.tapControl(t('common.tabs.tracking'), 'tab');
  await captureScreen('baby-tracker-twins', device.getText(t('baby.fertility.title')));
  await device.tapControl(t('baby.edit'));
  await captureScreen('baby-form-twins', device.getText(t('baby.form.count')));
  await device.tapControl(t('baby.deletion.action', { name: 'Akoko' }));
  await captureScreen('baby-deletion', device.getText(t('baby.deletion.message')));
  await device.launchApp('/tracking');
  await device.tapControl('Wendkouni', 'radio');
  await captureScreen('baby-tracker-older-child', device.getText(t('baby.fertility.title')));
});

test('baby: tracking off', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.page.evaluate(() =>
    window.preview.runtime.session
      .getState()
      .account.records.updateSettings('preferences', { isTrackingEnabled: false }),
  );
  await device.launchApp('/tracking?section=baby');
  await captureScreen(
    'baby-tracking-off',
    device.getText(device.t('pregnancy.trackingOff.action')),
  );
});
