import type { PrivacyServices } from '@/services/PrivacyServices';

import type { FakePhone } from '../../fakes/fakePhone';
import { createFakePrivacyServices } from '../../fakes/privacy';

/** A browser download stands in for the share sheet. */
export function createBrowserPrivacyServices(phone: FakePhone): Partial<PrivacyServices> {
  const { exportFiles } = createFakePrivacyServices(phone);
  return {
    exportFiles: {
      ...exportFiles,
      async shareFile(fileName, content) {
        await exportFiles.shareFile(fileName, content);
        const href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        URL.revokeObjectURL(href);
      },
    },
  };
}
