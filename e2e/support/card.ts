import { NFC_TAG_TEXT_KEY } from '@dev/fakes/card';
import { buildHealthCard } from '@test/cardFactories';
import { buildPregnancy, buildVisit } from '@test/pregnancyFactories';

import { createProfessional, PROFESSIONAL_EMAIL } from './booking';
import type { Device } from './Device';

/** Opens the card of a member with group O+, due on 9 July 2027, last seen on 19 February. */
export async function openPregnantMemberCard(device: Device) {
  const session = await device.signIn();
  const pregnancyId = await device.saveRecord('pregnancy', buildPregnancy({ bloodGroup: 'O+' }));
  const visit = buildVisit({ pregnancyId, dateTime: '2027-02-19T09:00:00Z', done: true });
  await device.saveRecord('visit', visit);
  await device.saveRecord('healthCard', buildHealthCard());
  await device.syncNow();
  await device.launchApp('/card');
  return session;
}

export async function openCardLookup(device: Device) {
  await createProfessional(device.backend, { language: device.language });
  await device.signIn({ email: PROFESSIONAL_EMAIL });
  await device.launchApp('/card-lookup');
}

export async function submitCardCode(device: Device, input: string) {
  await device.page.getByLabel(device.t('cardLookup.code.label')).fill(input);
  await device.tapControl(device.t('cardLookup.submit'));
}

export async function presentTag(device: Device, text: string) {
  await device.page.evaluate((tag) => void window.preview.phone.disk.set(tag.key, tag.text), {
    key: NFC_TAG_TEXT_KEY,
    text,
  });
  await device.setSwitch('nfcTag', 'writable');
}
