import { MINUTE_MS } from '@shared/time';
import { Linking, Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { NfcFailure, NfcRequest, NfcService } from '../../CardServices';
import { readTextRecords, writeTextRecord } from './ndef';

/** Equal to the limit of an iOS session. Android has none. */
export const TAG_TIMEOUT_MS = MINUTE_MS;

/** Without reader mode, Android delivers a tag as an intent, which pauses the activity. */
const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

const FAILURES_BY_ERROR_CLASS: [typeof NfcError.NfcErrorBase, NfcFailure][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.UnsupportedFeature, 'missing'],
  [NfcError.SecurityViolation, 'missing'],
  [NfcError.TagNotWritable, 'readOnly'],
  [NfcError.TagSizeTooSmall, 'tooSmall'],
];

type Exchange<Result> = (technology: NfcTech) => Promise<Result>;
type SessionResult<Result> = Promise<Result | { status: NfcFailure }>;

function classifyError(error: unknown): NfcFailure {
  const match = FAILURES_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
  return match?.[1] ?? 'connectionLost';
}

/** Resolves with null when the tag supports none of the requested technologies. */
function waitForTag({ signal, promptMessage }: NfcRequest): Promise<NfcTech | null> {
  const technologies =
    Platform.OS === 'android' ? [NfcTech.Ndef, NfcTech.NdefFormatable] : [NfcTech.Ndef];
  const options = { ...ANDROID_READER_OPTIONS, alertMessage: promptMessage };
  let timeout: ReturnType<typeof setTimeout>;
  return new Promise<NfcTech | null>((resolve, reject) => {
    timeout = setTimeout(() => reject(new NfcError.Timeout()), TAG_TIMEOUT_MS);
    signal.addEventListener('abort', () => reject(new NfcError.UserCancel()));
    NfcManager.requestTechnology(technologies, options).then(resolve, reject);
  }).finally(() => clearTimeout(timeout));
}

async function runExchange<Result>(
  request: NfcRequest,
  exchange: Exchange<Result>,
): SessionResult<Result> {
  try {
    if (!(await NfcManager.isSupported())) {
      return { status: 'missing' };
    }
    if (!(await NfcManager.isEnabled())) {
      return { status: 'disabled' };
    }
    await NfcManager.start();
    // A request that was aborted while Android registered it is still pending, and blocks a new one.
    await NfcManager.cancelTechnologyRequest();
    if (request.signal.aborted) {
      return { status: 'cancelled' };
    }
    const technology = await waitForTag(request);
    return technology ? await exchange(technology) : { status: 'unformatted' };
  } catch (error) {
    return { status: classifyError(error) };
  }
}

async function closeSession(status: string, { failureMessage }: NfcRequest): Promise<void> {
  if (Platform.OS === 'ios' && status !== 'success' && status !== 'cancelled') {
    // A plain close shows a check mark. This call rejects if the system already closed the session.
    await Promise.allSettled([NfcManager.invalidateSessionWithErrorIOS(failureMessage)]);
  }
  await NfcManager.cancelTechnologyRequest();
}

export function createNfcService(): NfcService {
  let previousSessionClosed = Promise.resolve();

  /** Closing takes a second on Android. The next session waits for it, and the caller does not. */
  function runSession<Result extends { status: string }>(
    request: NfcRequest,
    exchange: Exchange<Result>,
  ): SessionResult<Result> {
    const result = previousSessionClosed.then(() => runExchange(request, exchange));
    previousSessionClosed = result.then(({ status }) => closeSession(status, request));
    return result;
  }

  return {
    isSupported: () => NfcManager.isSupported(),
    async openSettings() {
      const isOpen = Platform.OS === 'android' && (await NfcManager.goToNfcSetting());
      if (!isOpen) {
        await Linking.openSettings();
      }
    },
    writeText: (text, request) =>
      runSession(request, (technology) => writeTextRecord(technology, text)),
    readTexts: (request) => runSession(request, readTextRecords),
  };
}
