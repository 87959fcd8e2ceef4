import { expect, type Page } from '@playwright/test';

import { createI18n } from '@/lib/i18n';

import type { Backend } from './backend';

/** One phone: a browser context that runs the preview. */
export class Device {
  /** Translates like the app, so that a test can run in either language. */
  readonly t;
  readonly page: Page;
  readonly backend: Backend;
  readonly language: 'fr' | 'en';

  constructor(page: Page, backend: Backend, language: 'fr' | 'en') {
    this.page = page;
    this.backend = backend;
    this.language = language;
    this.t = createI18n(language).t;
  }

  /** Starts the app cold, at `route` as a deep link would. */
  async launchApp(route = '/') {
    await this.page.goto(this.backend.previewUrl + route);
    await this.page.evaluate(() => window.preview.runtime.ready);
  }

  /** Signs in without the screens and waits for the first sync. Returns `{ token, user }`. */
  async signIn(userFields: object = {}) {
    const session = await this.backend.createSession({ language: this.language, ...userFields });
    await this.page.evaluate((result) => window.preview.runtime.session.signIn(result), session);
    await this.syncNow();
    return session;
  }

  async continueAsGuest(profile: object = {}) {
    await this.page.evaluate(
      async (guestProfile) => {
        const { device, session } = window.preview.runtime;
        await device.updateState({ consent: { version: 1 } });
        await session.continueAsGuest(guestProfile);
      },
      { country: 'TG', language: this.language, ageBand: '20-24', ...profile },
    );
    await this.launchApp();
  }

  /** Saves a record without the screens, and returns its id. */
  saveRecord(type: string, data: object): Promise<string> {
    return this.page.evaluate(
      (record) =>
        window.preview.runtime.session
          .getState()
          .account.records.saveRecord(record.type, record.data),
      { type, data },
    );
  }

  syncNow(): Promise<boolean> {
    return this.page.evaluate(() =>
      window.preview.runtime.session.getState().account.sync.syncNow(),
    );
  }

  /** Sets one of the developer menu's switches, such as `network` to `offline`. */
  setSwitch(name: string, value: string) {
    return this.page.evaluate(
      (setting) => window.preview.phone.setSwitch(setting.name, setting.value),
      { name, value },
    );
  }

  /** Moves only this phone's clock, while the app is in the background. */
  setPhoneTime(time: string) {
    return this.page.evaluate((instant) => {
      const { phone } = window.preview;
      phone.setSwitch('app', 'background');
      phone.setTime(instant);
      phone.setSwitch('app', 'foreground');
    }, time);
  }

  /** Moves the server's clock and this phone's. */
  async setTime(time: string) {
    await this.backend.setTime(time);
    await this.setPhoneTime(time);
  }

  /** Returns what the fakes recorded, such as `notification`, `dialer`, `speech` or `snackbar` events. */
  listEvents(type: string) {
    return this.page.evaluate(
      (eventType) => JSON.parse(JSON.stringify(window.preview.phone.listEvents(eventType))),
      type,
    );
  }

  listPendingNotifications() {
    return this.page.evaluate(() => window.preview.services.push.listPending());
  }

  /** Screens below the current one stay in the document, hidden, so locators skip them. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** A string matches the start of the control's name. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s')}`)
        : name;
    return this.page.getByRole(role, { name: pattern });
  }

  async tapControl(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) {
    await this.getControl(name, role).click();
  }

  /** `value` is `YYYY-MM-DD` for a date field and `HH:mm` for a time field. */
  async pickValue(fieldLabel: string, value: string) {
    await this.tapControl(fieldLabel);
    const input = this.page.getByLabel('Picker value');
    await input.fill(value);
    await this.tapControl(/^OK$/i);
    await expect(input).toBeHidden();
  }
}
