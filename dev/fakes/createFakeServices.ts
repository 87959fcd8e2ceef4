import type { Services, SpeechService, SystemService } from '@/services/Services';

import { createFakeCardServices } from './card';
import { createFakeConsultationServices } from './consultation';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { subscribeToSwitch, type FakePhone } from './fakePhone';
import { createFakePushService, type FakePushService } from './fakePushService';
import { createFakeStorage } from './fakeStorage';
import { createFakeLearnServices } from './learn';
import { createFakePrivacyServices } from './privacy';

export interface FakeServices extends Services {
  push: FakePushService;
}

/** Records the text, and "speaks" until it is stopped. */
function createFakeSpeech(phone: FakePhone): SpeechService {
  const getVoiceState = phone.defineSwitch('voice', ['installed', 'missing']);
  let finishUtterance: (() => void) | undefined;
  return {
    async speak(text, language) {
      finishUtterance?.();
      if (getVoiceState() === 'missing') {
        throw new Error(`no voice is installed for language "${language}"`);
      }
      phone.recordEvent('speech', { text, language });
      await new Promise<void>((resolve) => {
        finishUtterance = resolve;
      });
    },
    stop: async () => finishUtterance?.(),
  };
}

function createFakeSystem(phone: FakePhone): SystemService {
  return {
    appVersion: '1.0.0',
    languageCode: phone.defineSwitch('systemLanguage', ['fr', 'en'])(),
    hideSplashScreen: () => undefined,
    playHapticTap: () => undefined,
    showSnackbar: (message) => phone.recordEvent('snackbar', message),
    dismissSnackbar: () => undefined,
    openDialer: async (phoneNumber) => phone.recordEvent('dialer', phoneNumber),
    openSettings: async () => phone.recordEvent('systemSettings', null),
  };
}

/** Stand-ins that run in Jest and in a browser. `server.fetch` is reached only while the phone is online. */
export function createFakeServices(
  phone: FakePhone,
  server: Pick<Services, 'apiUrl' | 'fetch'>,
): FakeServices {
  const getNetworkState = phone.defineSwitch('network', ['online', 'offline']);
  phone.defineSwitch('app', ['foreground', 'background']);

  return {
    apiUrl: server.apiUrl,
    fetch: (url, init) =>
      getNetworkState() === 'online'
        ? server.fetch(url, init)
        : Promise.reject(new TypeError('Network request failed')),
    clock: phone.clock,
    network: {
      subscribe(listener) {
        listener(getNetworkState() === 'online');
        return subscribeToSwitch(phone, 'network', (value) => listener(value === 'online'));
      },
    },
    lifecycle: {
      subscribe: (listener) =>
        subscribeToSwitch(phone, 'app', (value) => listener(value === 'foreground')),
    },
    push: createFakePushService(phone),
    speech: createFakeSpeech(phone),
    system: createFakeSystem(phone),
    DateTimePicker: FakeDateTimePicker,
    ...createFakeStorage(phone),
    ...createFakeCardServices(phone),
    ...createFakeConsultationServices(phone),
    ...createFakeLearnServices(phone),
    ...createFakePrivacyServices(phone),
  };
}
