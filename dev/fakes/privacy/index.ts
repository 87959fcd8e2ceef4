import type { PrivacyServices } from '@/services/PrivacyServices';

import type { FakePhone } from '../fakePhone';

const EXPORT_FILE_KEY = 'files/export';

async function computeSha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createFakePrivacyServices(phone: FakePhone): PrivacyServices {
  const getSensorState = phone.defineSwitch('biometrics', ['accepts', 'refuses', 'missing']);
  return {
    deviceName: 'TECNO Spark 10',
    biometrics: {
      isAvailable: async () => getSensorState() !== 'missing',
      authenticateUser: async () => getSensorState() === 'accepts',
    },
    exportFiles: {
      async shareFile(fileName, content) {
        phone.disk.set(EXPORT_FILE_KEY, content);
        phone.recordEvent('share', { fileName, content });
      },
      deleteFiles: async () => void phone.disk.delete(EXPORT_FILE_KEY),
    },
    computeSha256,
    // Setting the fake phone's time stands for time that has really passed.
    getUptimeMs: () => phone.clock.now().getTime(),
    hideFromAppSwitcher: async () => undefined,
  };
}
