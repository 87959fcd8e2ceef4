import { ELAPSED_TIMES } from '@/lib/unprotectedSex/planCare';
import { DANGER_SIGN_GROUPS } from '@/lib/urgentHelp/dangerSigns';

import { test } from './fixtures';

test('urgent help: overview', async ({ device, captureScreen }) => {
  const { t } = device;
  const headline = device.getText(t('urgentHelp.seekCare.title'));
  await device.tapControl(t('common.needHelpNow'));
  await captureScreen('urgent-no-country', headline);
  await device.getControl(t('common.countries.BF'), 'radio').first().click();
  await captureScreen('urgent-country-chosen', headline);

  await device.continueAsGuest({ ageBand: '<15' });
  await device.tapControl(t('common.urgentHelp'));
  await captureScreen('urgent-under-15', headline);
  await device.setSwitch('voice', 'missing');
  await device.launchApp('/danger-signs');
  await device.tapControl(t('urgentHelp.speech.listen'));
  await captureScreen(
    'urgent-groups-missing-voice',
    device.getText(t('urgentHelp.speech.missingVoice')),
  );
});

test('urgent help: danger signs', async ({ device, captureScreen }) => {
  const { t } = device;
  const lastNotice = device.getText(t('urgentHelp.dangerSigns.otherSign'));
  for (const group of DANGER_SIGN_GROUPS) {
    await device.launchApp(`/danger-signs?group=${group}`);
    await captureScreen(`urgent-signs-${group}`, lastNotice);
  }
  await device.launchApp('/danger-signs?group=pregnancy');
  await lastNotice.scrollIntoViewIfNeeded();
  await captureScreen('urgent-signs-pregnancy-end', lastNotice);
});

test('urgent help: alert', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn({ country: 'CI' });
  await device.tapControl(t('common.urgentHelp'));
  await device.tapControl(t('urgentHelp.groups.pregnancy.title'));
  await device.tapControl(t('urgentHelp.signs.headache.title'));
  await device.tapControl(t('urgentHelp.speech.listen'));
  await captureScreen('urgent-advice-speaking', device.getControl(t('urgentHelp.speech.stop')));
  await device.launchApp();
  await captureScreen('urgent-alert-home', device.getControl(t('urgentHelp.alert.dismiss')));

  await device.page.evaluate(() => {
    // The fake dialer only records an event, so this makes it reject.
    window.preview.phone.recordEvent = () => {
      throw new Error('no dialer');
    };
  });
  await device.tapControl(/180/);
  await captureScreen(
    'urgent-dialer-failed',
    device.getText(t('urgentHelp.numbers.dialerFailed', { phoneNumber: '180' })),
  );
});

test('urgent help: after sex', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.continueAsGuest();
  await device.launchApp('/after-sex');
  await captureScreen('after-sex-question', device.getText(t('unprotectedSex.question')));
  for (const elapsedTime of ELAPSED_TIMES) {
    await device.tapControl(t(`unprotectedSex.answers.${elapsedTime}.title`));
    await captureScreen(`after-sex-${elapsedTime}`, device.getText(t('unprotectedSex.planTitle')));
    await device.tapControl(t('common.back'));
  }
});
