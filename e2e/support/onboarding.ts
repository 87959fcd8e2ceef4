import { expect } from '@playwright/test';

import type { Device } from './Device';

export const PIN = '2580';

export async function completeWelcome(device: Device, { country = 'TG', ageBand = '20-24' } = {}) {
  const { t } = device;
  await device.tapControl(t(`common.countries.${country}`), 'radio');
  await device.tapControl(t('common.continue'));
  await device.tapControl(t(`common.ageBands.${ageBand}`), 'radio');
  await device.tapControl(t('common.continue'));
  await device.tapControl(t('onboarding.consent.accept'));
}

/** Requests a one-time code and types it. */
export async function verifyPhoneNumber(device: Device, phoneNumber = '90 12 34 56') {
  const { t, page, backend } = device;
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill(phoneNumber);
  await device.tapControl(t('onboarding.signIn.requestCode'));
  const codeInput = page.getByLabel(t('onboarding.code.label'));
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await backend.getLastCode());
}

/** Signs in and declines the PIN offer. */
export async function signInByPhone(device: Device, phoneNumber?: string) {
  await verifyPhoneNumber(device, phoneNumber);
  await device.tapControl(device.t('privacy.offer.decline'));
}

export async function enterPin(device: Device, pin = PIN) {
  for (const digit of pin) {
    await device.tapControl(new RegExp(`^${digit}$`));
  }
}

/** Accepts the PIN offer, on the sign-in screens or in the settings. */
export async function choosePin(device: Device, pin = PIN) {
  await device.tapControl(device.t('privacy.offer.accept'));
  await enterPin(device, pin);
  await enterPin(device, pin);
  await expect(device.getText(device.t('privacy.pin.repeat.title'))).toBeHidden();
}
