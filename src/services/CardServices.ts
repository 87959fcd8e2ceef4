export type NfcFailure =
  /** The phone has no NFC, or the system denies access to it. */
  | 'missing'
  | 'disabled'
  | 'cancelled'
  | 'timeout'
  | 'readOnly'
  /** The tag has no NDEF format, and this phone cannot format it. */
  | 'unformatted'
  | 'tooSmall'
  | 'connectionLost';

export type NfcWriteResult = { status: 'success' | NfcFailure };
export type NfcReadResult = { status: 'success'; texts: string[] } | { status: NfcFailure };

export interface NfcRequest {
  /** Ends the wait for a tag. An exchange that has started completes. */
  signal: AbortSignal;
  /** The texts of the system sheet on iOS. */
  promptMessage: string;
  failureMessage: string;
}

export interface NfcService {
  isSupported(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Waits for a tag, then replaces its content with one NDEF text record. */
  writeText(text: string, request: NfcRequest): Promise<NfcWriteResult>;
  /** Waits for a tag, then returns its NDEF text records. */
  readTexts(request: NfcRequest): Promise<NfcReadResult>;
}

export interface CardServices {
  nfc: NfcService;
}
