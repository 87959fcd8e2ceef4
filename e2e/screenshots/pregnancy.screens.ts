import { buildPregnancy, buildVisit } from '@test/pregnancyFactories';

import type { Device } from '../support/Device';
import { test } from './fixtures';

async function openTracker(device: Device, pregnancy: object, visits: object[] = []) {
  await device.signIn();
  const pregnancyId = await device.saveRecord('pregnancy', pregnancy);
  for (const visit of visits) {
    await device.saveRecord('visit', buildVisit({ pregnancyId, ...visit }));
  }
  await device.tapControl(device.t('common.tabs.tracking'), 'tab');
}

test('pregnancy: start', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await captureScreen('pregnancy-home-prompt', device.getText(t('pregnancy.empty.action')));
  await device.launchApp('/tracking?section=pregnancy');
  await captureScreen('pregnancy-empty', device.getText(t('pregnancy.empty.title')));
  await device.tapControl(t('pregnancy.empty.action'));
  await device.pickValue(t('pregnancy.form.lmpDate.label'), '2026-01-30');
  await device.tapControl(t('common.save'));
  await captureScreen('pregnancy-form-error', device.getText(t('pregnancy.form.lmpDate.tooOld')));
  await device.tapControl(t('pregnancy.form.dueDate.choice'), 'tab');
  await device.pickValue(t('pregnancy.form.dueDate.label'), '2027-11-16');
  await captureScreen('pregnancy-form', device.getText(t('pregnancy.form.dueDate.hint')));
  await device.tapControl(t('common.save'));
  await captureScreen('pregnancy-tracker-early', device.getText(t('pregnancy.sizes.rice')));
  await device.tapControl(t('pregnancy.correctDates'));
  await device.tapControl(t('pregnancy.deletion.action'));
  await captureScreen('pregnancy-deletion', device.getText(t('pregnancy.deletion.message')));
});

test('pregnancy: week 24 and its visits', async ({ device, captureScreen }) => {
  const { t } = device;
  await openTracker(device, buildPregnancy({ bloodGroup: 'O+' }), [
    { contactNumber: 1, dateTime: '2026-12-18T09:00:00Z', done: true },
    {
      contactNumber: 2,
      dateTime: '2027-02-19T09:00:00Z',
      done: true,
      note: 'Apporter l’échographie',
    },
    { contactNumber: 3 },
  ]);
  await captureScreen('pregnancy-tracker', device.getText(t('pregnancy.weekly.current')));
  await device.tapControl(t('common.tabs.home'), 'tab');
  await captureScreen('pregnancy-home', device.getText(t('visits.kinds.prenatal.next')));
  await device.tapControl(t('visits.kinds.prenatal.next'));
  await captureScreen('visits-timeline', device.getText(t('visits.add')));
  await device.tapControl(t('visits.contacts.prenatalWeek26.title'));
  await captureScreen('visits-form', device.getText(t('visits.form.delete')));
  await device.tapControl(t('visits.form.done'), 'checkbox');
  await device.tapControl(t('common.save'));
  await captureScreen('visits-form-error', device.getText(t('visits.form.errors.doneInFuture')));
  await device.setTime('2027-04-05T09:00:00Z');
  await device.launchApp('/tracking');
  await captureScreen('visits-unconfirmed', device.getText(t('visits.status.unconfirmed')));
});

test('pregnancy: start at week 28', async ({ device, captureScreen }) => {
  const { t } = device;
  await openTracker(device, buildPregnancy({ lmpDate: '2026-09-07' }));
  await device.tapControl(t('visits.kinds.prenatal.showAll'));
  await captureScreen('visits-late-start', device.getText(t('visits.kinds.prenatal.lateStart')));
  await device.tapControl(t('visits.elapsed.title'));
  await captureScreen('visits-elapsed', device.getText(t('visits.contacts.prenatalWeek12.title')));
});

test('pregnancy: questions', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.saveRecord('pregnancy', buildPregnancy({ lmpDate: '2026-06-06' }));
  await captureScreen('pregnancy-late-term', device.getText(t('pregnancy.lateTerm.title')));
  await device.setTime('2027-05-01T09:00:00Z');
  await captureScreen('pregnancy-past-due', device.getText(t('pregnancy.summary.pastDue')));
  await device.saveRecord('pregnancy', buildPregnancy());
  await captureScreen('pregnancy-conflict', device.getText(t('pregnancy.conflict.title')));
});

for (const reason of ['birth', 'loss', 'other'] as const) {
  test(`pregnancy: ending by ${reason}`, async ({ device, captureScreen }) => {
    const { t } = device;
    await openTracker(device, buildPregnancy({ lmpDate: '2026-06-20' }));
    await device.tapControl(t('pregnancy.ending.open'));
    await device.tapControl(t(`pregnancy.ending.reasons.${reason}`), 'radio');
    await captureScreen(`pregnancy-ending-${reason}`, device.getText(t('pregnancy.ending.hint')));
    await device.tapControl(t('common.save'));
    await captureScreen(
      `pregnancy-outcome-${reason}`,
      device.getText(t('pregnancy.reopening.action')),
    );
    await device.tapControl(t('pregnancy.reopening.action'));
    await captureScreen(
      `pregnancy-undo-${reason}`,
      device.getText(t('pregnancy.reopening.confirm')),
    );
    await device.launchApp('/tracking?section=pregnancy');
    await captureScreen(`pregnancy-after-${reason}`, device.getText(t('home.trackingTitle')));
  });
}
