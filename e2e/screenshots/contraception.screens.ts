import { test } from './fixtures';

test('contraception', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.saveRecord('cycleEntry', {
    startDate: '2027-03-15',
    endDate: '2027-03-19',
    flow: 'light',
    symptoms: [],
  });
  await device.tapControl(t('common.tabs.me'), 'tab');
  await device.tapControl(t('contraception.title'));
  await captureScreen('contraception-empty', device.getText(t('contraception.empty.title')));
  await device.tapControl(t('contraception.choose'));
  await captureScreen('contraception-form', device.getText(t('contraception.daily.time')));
  await device.tapControl(t('common.save'));
  await device.tapControl(t('contraception.daily.pill.title'), 'checkbox');
  await captureScreen('contraception-pill', device.getText(t('contraception.daily.pill.taken')));
  await device.setTime('2027-03-24T09:00:00Z');
  await device.tapControl(t('contraception.daily.reminder'));
  await captureScreen(
    'contraception-daily-reminder',
    device.getText(t('contraception.daily.enable')),
  );
  await device.launchApp();
  await captureScreen('contraception-home', device.getText(t('contraception.daily.pill.question')));
  await device.tapControl(t('common.tabs.tracking'), 'tab');
  await captureScreen(
    'contraception-calendar',
    device.getText(t('contraception.fertileWindowHidden')),
  );
  await device.tapControl(t('contraception.title'));
  await device.tapControl(t('contraception.change'));
  await device.tapControl(t('contraception.methods.injection.name'), 'radio');
  await device.tapControl(t('common.save'));
  await captureScreen(
    'contraception-form-error',
    device.getText(t('contraception.form.errors.required')),
  );
  await device.pickValue(t('contraception.form.renewalDate'), '2027-03-29');
  await device.tapControl(t('common.save'));
  await captureScreen(
    'contraception-renewal-soon',
    device.getText(t('contraception.renewal.soon.title')),
  );
  await device.setTime('2027-04-02T09:00:00Z');
  await captureScreen(
    'contraception-renewal-overdue',
    device.getText(t('contraception.renewal.overdue.title')),
  );
  await device.saveRecord('pregnancy', {
    lmpDate: '2027-02-01',
    dueDate: '2027-11-08',
    status: 'active',
    endedReason: null,
    endedDate: null,
    bloodGroup: null,
  });
  await captureScreen('contraception-pregnant', device.getText(t('contraception.pregnant.title')));
});
