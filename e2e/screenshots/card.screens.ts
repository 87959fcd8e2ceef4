import { buildHealthCard, CARD_CODE, FORMATTED_CARD_CODE } from '@test/cardFactories';
import { buildPregnancy } from '@test/pregnancyFactories';

import { createProfessional } from '../support/booking';
import {
  openCardLookup,
  openPregnantMemberCard,
  presentTag,
  submitCardCode,
} from '../support/card';
import { test } from './fixtures';

const TAG_FAILURES = ['readOnly', 'unformatted', 'tooSmall', 'connectionLost', 'timeout'] as const;

test('card: sharing', async ({ device, backend, captureScreen }) => {
  const { t } = device;
  await openPregnantMemberCard(device);
  await captureScreen('card', device.getText(t('card.accesses.emptyTitle')));
  await device.tapControl(t('card.share.inactive.action'));
  await device.getControl(t('card.share.active.action')).waitFor();
  const { token } = await createProfessional(backend);
  await backend.callApi('POST', '/card-lookups', { token, body: { cardCode: CARD_CODE } });
  await device.setTime('2027-03-22T09:08:00Z');
  await device.launchApp('/card');
  await captureScreen('card-shared', device.getText('Akossiwa Mensah'));
  await device.tapControl(t('card.replacement.action'));
  await captureScreen('card-replacement', device.getText(t('card.replacement.confirm')));
});

test('card: guest', async ({ device, captureScreen }) => {
  await device.continueAsGuest();
  await device.launchApp('/card');
  await captureScreen('card-guest', device.getText(device.t('card.signIn')));
});

test('card: offline, without NFC', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.setSwitch('nfc', 'missing');
  await device.setSwitch('network', 'offline');
  await device.launchApp('/card');
  await device.tapControl(t('card.share.inactive.action'));
  await captureScreen('card-offline-without-nfc', device.getText(t('errors.offline')));
  await device.page.route('**/me/card-share', (route) => route.abort());
  await device.saveRecord('pregnancy', buildPregnancy({ lmpDate: '2026-12-20' }));
  await device.saveRecord('healthCard', buildHealthCard({ cardCode: 'WMWMHNWMGDWM' }));
  await device.setSwitch('network', 'online');
  await captureScreen('card-code-changed-list-error', device.getControl(t('common.retry')));
});

test('card: writing a tag', async ({ device, captureScreen }) => {
  const { t } = device;
  await openPregnantMemberCard(device);
  await device.setSwitch('nfc', 'disabled');
  await device.tapControl(t('card.tag.write'));
  await captureScreen('card-nfc-disabled', device.getText(t('card.scan.disabled.title')));
  await device.setSwitch('nfc', 'enabled');
  for (const failure of TAG_FAILURES) {
    await device.setSwitch('nfcTag', failure);
    await device.tapControl(t('common.retry'));
    await captureScreen(`card-nfc-${failure}`, device.getText(t(`card.scan.${failure}.title`)));
  }
  await device.setSwitch('nfcTag', 'absent');
  await device.tapControl(t('common.retry'));
  await captureScreen('card-nfc-waiting', device.getText(t('card.scan.waiting.title')));
  await device.setSwitch('nfcTag', 'writable');
  await captureScreen('card-nfc-written', device.getText(t('card.scan.written.title')));
  await device.launchApp('/card');
  await captureScreen('card-with-tag', device.getText(t('card.tag.writeAgain')));
  await device.setSwitch('nfcTag', 'absent');
  await device.tapControl(t('card.tag.writeAgain'));
  await device.saveRecord(
    'healthCard',
    buildHealthCard({ cardCode: 'CDEF3467GHJN', replacedAt: '2027-03-22T09:00:00Z' }),
  );
  await device.setSwitch('nfcTag', 'writable');
  await captureScreen('card-nfc-outdatedCode', device.getText(t('card.scan.outdatedCode.title')));
  await device.setSwitch('nfc', 'missing');
  await device.tapControl(t('common.retry'));
  await captureScreen('card-nfc-missing', device.getText(t('card.scan.missing.title')));
});

test('card: lookup', async ({ device, openDevice, captureScreen }) => {
  const { t } = device;
  await openCardLookup(device);
  await captureScreen('card-lookup', device.getText(t('cardLookup.readTag')));
  await submitCardCode(device, 'K7MP 4XTA 9HRV');
  await captureScreen('card-lookup-invalid', device.page.getByRole('alert'));
  await submitCardCode(device, FORMATTED_CARD_CODE);
  await captureScreen('card-lookup-not-shared', device.getText(t('errors.card_not_shared')));
  await presentTag(device, 'Bonjour');
  await device.tapControl(t('cardLookup.readTag'));
  await captureScreen('card-lookup-no-code', device.getText(t('card.scan.noCode.title')));

  const member = await openDevice();
  await openPregnantMemberCard(member);
  await member.tapControl(t('card.share.inactive.action'));
  await member.getControl(t('card.share.active.action')).waitFor();
  await presentTag(device, CARD_CODE);
  await device.tapControl(t('common.retry'));
  await device.getControl(t('common.close')).first().waitFor({ state: 'hidden' });
  await captureScreen('card-lookup-result', device.getText(t('cardLookup.result.title')));
});

test('card: blood group', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.launchApp('/card');
  await device.tapControl(t('card.bloodGroup.add'));
  await device.tapControl('O+', 'radio');
  await captureScreen('card-blood-group-form', device.getText(t('card.bloodGroup.message')));
  await device.tapControl(t('common.save'));
  await captureScreen('card-blood-group', device.getText(t('card.bloodGroup.edit')));
});
