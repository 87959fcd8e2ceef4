import { addDays } from '@/lib/dates';

import type { Device } from '../support/Device';
import { test } from './fixtures';

async function savePeriods(device: Device, startDates: string[]) {
  for (const startDate of startDates) {
    await device.saveRecord('cycleEntry', {
      startDate,
      endDate: addDays(startDate, 4),
      flow: 'medium',
      symptoms: ['cramps'],
    });
  }
}

test('cycle: empty states', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await captureScreen('cycle-home-empty', device.getText(t('cycle.noPrediction.noEntries.title')));
  await device.launchApp('/cycle/history');
  await captureScreen('cycle-history-empty', device.getText(t('cycle.history.empty.title')));
  await device.setSwitch('notifications', 'denied');
  await device.launchApp('/reminders');
  await captureScreen(
    'cycle-reminders-empty-denied',
    device.getText(t('reminders.permission.title')),
  );
});

test('cycle: first prediction', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await savePeriods(device, ['2027-03-01']);
  await captureScreen('cycle-home', device.getText(t('reminders.next')));
  await device.tapControl(t('common.tabs.tracking'), 'tab');
  await captureScreen('cycle-calendar', device.getText(t('cycle.calendar.notContraception')));
  await device.tapControl(t('cycle.logPeriod'));
  await captureScreen('cycle-form', device.getText(t('cycle.form.symptoms')));
  await device.pickValue(t('cycle.form.startDate'), '2027-03-04');
  await device.tapControl(t('common.save'));
  await captureScreen('cycle-form-error', device.getText(t('cycle.form.errors.overlap')));
  await device.pickValue(t('cycle.form.startDate'), '2027-03-08');
  await device.tapControl(t('common.save'));
  await captureScreen('cycle-form-extension', device.getText(t('cycle.extension.title')));
  await device.tapControl(t('common.cancel'));
  await device.tapControl(t('common.back'));
  await captureScreen('cycle-form-discard', device.getText(t('common.discard.title')));
  await device.tapControl(t('common.discard.confirm'));
  await device.tapControl(t('cycle.settings.title'));
  await captureScreen('cycle-settings', device.getText(t('cycle.settings.explanation')));
});

test('cycle: as days pass', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn({ displayName: 'Afi' });
  await savePeriods(device, ['2027-03-21']);
  await captureScreen('cycle-home-period', device.getText(t('cycle.editPeriod')));
  await device.setTime('2027-03-30T09:00:00Z');
  await captureScreen('cycle-home-fertile', device.getText(t('cycle.ring.fertileToday')));
  await device.tapControl(t('reminders.next'));
  await captureScreen('cycle-reminders', device.getText(t('reminders.due')));
  await device.tapControl(t('common.back'));
  await device.setTime('2027-04-28T09:00:00Z');
  await captureScreen('cycle-home-late', device.getText(t('cycle.advice.late.title')));
  await device.setTime('2027-07-01T09:00:00Z');
  await captureScreen(
    'cycle-home-no-prediction',
    device.getText(t('cycle.noPrediction.lastPeriodTooOld.title')),
  );
});

test('cycle: history', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await savePeriods(device, [
    '2026-08-20',
    '2026-09-16',
    '2026-10-17',
    '2026-11-14',
    '2026-12-10',
    '2027-02-05',
    '2027-03-06',
  ]);
  await captureScreen('cycle-home-missed-entry', device.getText(t('cycle.missedEntry.title')));
  await device.launchApp('/cycle/history');
  await captureScreen('cycle-history', device.getText(t('cycle.history.chartTitle')));
});
