import { CARD_CODE, FORMATTED_CARD_CODE, FORMATTED_CODE_PATTERN } from '@test/cardFactories';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { openCardLookup, openPregnantMemberCard, presentTag, submitCardCode } from './support/card';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function openCardFromMenu(device: Device) {
  await device.tapControl('Moi', 'tab');
  await device.tapControl('Ma carte de santé');
  return device.getText(FORMATTED_CODE_PATTERN).innerText();
}

async function readQrCode(device: Device) {
  const { data, width, height } = PNG.sync.read(await device.page.screenshot());
  const options = { inversionAttempts: 'dontInvert' } as const;
  return decodeQrCode(new Uint8ClampedArray(data), width, height, options)?.data;
}

async function shareCard(device: Device) {
  await openPregnantMemberCard(device);
  await device.tapControl('Partager ma carte');
  await expect(device.getText('Carte partagée')).toBeVisible();
}

for (const colorScheme of ['light', 'dark']) {
  test(`acceptance 10: without NFC, the QR code holds the card code (${colorScheme})`, async ({
    openDevice,
  }) => {
    const device = await openDevice({ colorScheme });
    await device.signIn();
    await device.setSwitch('nfc', 'missing');
    await device.setSwitch('network', 'offline');

    const displayedCode = await openCardFromMenu(device);

    await expect(device.getText('Ce téléphone n’a pas le NFC')).toBeVisible();
    await expect.poll(() => readQrCode(device)).toBe(displayedCode.replaceAll(' ', ''));
  });
}

test('a second phone that has not synced adopts the code on her tag, and says so', async ({
  device,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await secondDevice.setSwitch('network', 'offline');
  await device.signIn();
  const tagCode = await openCardFromMenu(device);
  await device.setSwitch('nfcTag', 'writable');
  await device.tapControl('Écrire sur un badge');
  await expect(device.getText('Votre badge est prêt')).toBeVisible();
  await device.syncNow();
  await openCardFromMenu(secondDevice);

  await secondDevice.setSwitch('network', 'online');

  await expect(secondDevice.getText(FORMATTED_CODE_PATTERN)).toHaveText(tagCode);
  await expect(secondDevice.getText('Le code a changé')).toBeVisible();
});

test('a professional reads a shared card, and the member sees who did', async ({
  device,
  openDevice,
}) => {
  const professional = await openDevice();
  await openCardLookup(professional);
  await shareCard(device);

  await submitCardCode(professional, 'k7mp-4xta 9hrw');

  await expect(professional.getText('O+ (déclaré)')).toBeVisible();
  await expect(professional.getText('9 juillet 2027')).toBeVisible();
  await expect(professional.getText('19 février 2027')).toBeVisible();
  await expect(device.getText('Akossiwa Mensah')).toBeVisible({ timeout: 45_000 });
});

test('a lookup fails after she stops sharing', async ({ device, openDevice }) => {
  const professional = await openDevice();
  await openCardLookup(professional);
  await shareCard(device);
  await device.tapControl('Arrêter le partage');
  await expect(device.getControl('Partager ma carte')).toBeVisible();

  await submitCardCode(professional, FORMATTED_CARD_CODE);

  await expect(professional.getText('Aucune carte partagée')).toBeVisible();
});

test('a tag stops working after she replaces the code', async ({ device, openDevice }) => {
  const professional = await openDevice();
  await openCardLookup(professional);
  await shareCard(device);
  await device.tapControl('Changer de code');
  await device.tapControl('Oui, changer');
  await expect(device.getControl('Partager ma carte')).toBeVisible();

  await presentTag(professional, CARD_CODE);
  await professional.tapControl('Lire un badge NFC');

  await expect(professional.getText('Aucune carte partagée')).toBeVisible();
});
