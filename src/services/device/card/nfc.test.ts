import { Linking, Platform } from 'react-native';

import { createNfcService, TAG_TIMEOUT_MS } from './nfc';

// The library's JavaScript runs unchanged. Only the native module is replaced.
jest.mock('react-native-nfc-manager', () => {
  const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn() };
  jest.requireActual('react-native').NativeModules.NfcManager = nativeModule;
  return { __esModule: true, ...jest.requireActual('react-native-nfc-manager'), nativeModule };
});

const { nativeModule } = jest.requireMock('react-native-nfc-manager');

const CODE = 'K7MP4XTA9HRW';
const TEXT_PAYLOAD = [2, ...Buffer.from(`en${CODE}`)];
/** One short, well-known record of type "T". */
const NDEF_BYTES = [0xd1, 1, TEXT_PAYLOAD.length, 0x54, ...TEXT_PAYLOAD];

function mockNativeCall(methodName, error = null, result = undefined) {
  nativeModule[methodName] = jest.fn((...parameters) => parameters.at(-1)(error, result));
}

function mockTagStatus({ isWritable = true, capacity = 137 } = {}) {
  const result = Platform.select({
    android: { isWritable, maxSize: capacity },
    ios: { status: isWritable ? 2 : 3, capacity },
  });
  mockNativeCall('queryNdefStatus', null, result);
}

function buildRequest(signal = new AbortController().signal) {
  return { signal, promptMessage: 'Prompt', failureMessage: 'Failure' };
}

/** Resolves with `result` after the session has closed. */
async function completeSession(result) {
  await jest.runAllTimersAsync();
  return result;
}

function writeCode() {
  return completeSession(createNfcService().writeText(CODE, buildRequest()));
}

function readTexts() {
  return completeSession(createNfcService().readTexts(buildRequest()));
}

beforeEach(() => {
  jest.useFakeTimers();
  [
    'start',
    'hasTagEventRegistration',
    'registerTagEvent',
    'unregisterTagEvent',
    'cancelTechnologyRequest',
    'invalidateSessionWithError',
    'writeNdefMessage',
    'formatNdef',
  ].forEach((methodName) => mockNativeCall(methodName));
  mockNativeCall('isSupported', null, true);
  mockNativeCall('isEnabled', null, true);
  mockNativeCall('requestTechnology', null, Platform.select({ android: 'Ndef', ios: 'mifare' }));
  mockTagStatus();
});

afterEach(() => jest.useRealTimers());

it('writes one text record', async () => {
  expect(await writeCode()).toEqual({ status: 'success' });
  expect(nativeModule.writeNdefMessage.mock.lastCall[0]).toEqual(NDEF_BYTES);
});

it.each([
  ['missing', () => mockNativeCall('isSupported', null, false)],
  ['readOnly', () => mockTagStatus({ isWritable: false })],
  ['tooSmall', () => mockTagStatus({ capacity: NDEF_BYTES.length - 1 })],
  ['connectionLost', () => mockNativeCall('writeNdefMessage', 'Tag was lost')],
  ['timeout', () => nativeModule.requestTechnology.mockReset()],
  ...Platform.select({
    android: [
      ['disabled', () => mockNativeCall('isEnabled', null, false)],
      ['cancelled', () => mockNativeCall('requestTechnology', 'cancelled')],
      ['unformatted', () => mockNativeCall('requestTechnology', null, null)],
    ],
    ios: [
      ['missing', () => mockNativeCall('requestTechnology', 'NFCError:2')],
      ['disabled', () => mockNativeCall('requestTechnology', 'NFCError:6')],
      ['cancelled', () => mockNativeCall('requestTechnology', 'NFCError:200')],
      ['timeout', () => mockNativeCall('requestTechnology', 'NFCError:201')],
      ['unformatted', () => mockNativeCall('queryNdefStatus', null, { status: 1, capacity: 0 })],
    ],
  }),
])('reports the failure %s (case %#)', async (status, arrangeFailure) => {
  arrangeFailure();

  expect(await writeCode()).toEqual({ status });
});

it('closes the session after a failed write', async () => {
  mockNativeCall('writeNdefMessage', 'Tag was lost');

  await writeCode();

  expect(nativeModule.cancelTechnologyRequest.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    nativeModule.writeNdefMessage.mock.invocationCallOrder[0],
  );
});

it('writes nothing to a tag that arrives after an abort', async () => {
  nativeModule.requestTechnology.mockReset();
  const controller = new AbortController();
  const result = createNfcService().writeText(CODE, buildRequest(controller.signal));
  await jest.advanceTimersByTimeAsync(TAG_TIMEOUT_MS / 2);

  controller.abort();
  nativeModule.requestTechnology.mock.lastCall.at(-1)(null, 'Ndef');

  expect(await completeSession(result)).toEqual({ status: 'cancelled' });
  expect(nativeModule.writeNdefMessage).not.toHaveBeenCalled();
});

it('requests no tag when the signal is already aborted', async () => {
  await completeSession(createNfcService().writeText(CODE, buildRequest(AbortSignal.abort())));

  expect(nativeModule.requestTechnology).not.toHaveBeenCalled();
});

it('reads only the valid text records', async () => {
  const uriRecord = { tnf: 1, type: [0x55], payload: [4, 0x61] };
  const invalidTextRecord = { tnf: 1, type: [0x54], payload: [0, 0xff] };
  const textRecord = { tnf: 1, type: [0x54], payload: TEXT_PAYLOAD };
  mockNativeCall('getNdefMessage', null, {
    ndefMessage: [uriRecord, invalidTextRecord, textRecord],
  });

  expect(await readTexts()).toEqual({ status: 'success', texts: [CODE] });
});

it('reads no text from an empty tag', async () => {
  const response = Platform.select({ android: [null, { ndefMessage: [] }], ios: ['NFCError:403'] });
  mockNativeCall('getNdefMessage', ...response);

  expect(await readTexts()).toEqual({ status: 'success', texts: [] });
});

it("opens the app's settings when the phone has no NFC settings screen", async () => {
  mockNativeCall('goToNfcSetting', null, false);

  await createNfcService().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('formats a blank tag with the record, and leaves it writable', async () => {
    mockNativeCall('requestTechnology', null, 'NdefFormatable');

    await writeCode();

    expect(nativeModule.formatNdef.mock.lastCall.slice(0, 2)).toEqual([
      NDEF_BYTES,
      { readOnly: false },
    ]);
  });

  it('starts a retry only after the previous session has released the reader', async () => {
    const nfc = createNfcService();
    await nfc.writeText(CODE, buildRequest());

    await completeSession(nfc.writeText(CODE, buildRequest()));

    expect(nativeModule.registerTagEvent.mock.invocationCallOrder[1]).toBeGreaterThan(
      nativeModule.unregisterTagEvent.mock.invocationCallOrder[0],
    );
  });
}

if (Platform.OS === 'ios') {
  it('shows the failure message in the system sheet', async () => {
    mockTagStatus({ isWritable: false });

    await writeCode();

    expect(nativeModule.invalidateSessionWithError.mock.lastCall[0]).toBe('Failure');
  });
}
