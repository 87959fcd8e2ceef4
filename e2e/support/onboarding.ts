import { expect } from '@playwright/test';

import type { Device } from './Device';

export async function completeWelcome(device: Device, { country = 'TG', ageBand = '20-24' } = {}) {
  const { t } = device;
  await device.tapControl(t(`common.countries.${country}`), 'radio');
  await device.tapControl(t('common.continue'));
  await device.tapControl(t(`common.ageBands.${ageBand}`), 'radio');
  await device.tapControl(t('common.continue'));
  await device.tapControl(t('onboarding.consent.accept'));
}

export async function signInByPhone(device: Device, phoneNumber = '90 12 34 56') {
  const { t, page, backend } = device;
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill(phoneNumber);
  await device.tapControl(t('onboarding.signIn.requestCode'));
  const codeInput = page.getByLabel(t('onboarding.code.label'));
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await backend.getLastCode());
}
