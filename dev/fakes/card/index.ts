import type { CardServices, NfcFailure, NfcRequest } from '@/services/CardServices';

import type { FakePhone } from '../fakePhone';

/** The disk key of the text on the fake tag. */
export const NFC_TAG_TEXT_KEY = 'phone/nfcTagText';

/** A request waits until the `nfcTag` switch is not `absent`. */
export function createFakeCardServices(phone: FakePhone): CardServices {
  const getAdapterState = phone.defineSwitch('nfc', ['enabled', 'disabled', 'missing']);
  const getTagState = phone.defineSwitch('nfcTag', [
    'absent',
    'writable',
    'readOnly',
    'unformatted',
    'tooSmall',
    'connectionLost',
    'timeout',
  ]);

  async function waitForTag({ signal }: NfcRequest): Promise<'writable' | NfcFailure> {
    const adapterState = getAdapterState();
    if (adapterState !== 'enabled') {
      return adapterState;
    }
    return new Promise((resolve) => {
      const unsubscribe = phone.subscribe(checkTag);
      function checkTag(): void {
        const state = signal.aborted ? 'cancelled' : getTagState();
        if (state !== 'absent') {
          unsubscribe();
          resolve(state);
        }
      }
      signal.addEventListener('abort', checkTag);
      checkTag();
    });
  }

  return {
    nfc: {
      isSupported: async () => getAdapterState() !== 'missing',
      openSettings: async () => phone.recordEvent('nfcSettings', null),
      async writeText(text, request) {
        const state = await waitForTag(request);
        if (state !== 'writable') {
          return { status: state };
        }
        phone.disk.set(NFC_TAG_TEXT_KEY, text);
        return { status: 'success' };
      },
      async readTexts(request) {
        const state = await waitForTag(request);
        if (state !== 'writable' && state !== 'readOnly' && state !== 'tooSmall') {
          return { status: state };
        }
        const text = phone.disk.get(NFC_TAG_TEXT_KEY);
        return { status: 'success', texts: text ? [text] : [] };
      },
    },
  };
}
