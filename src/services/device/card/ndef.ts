import NfcManager, { Ndef, NdefStatus, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { NfcReadResult, NfcWriteResult } from '../../CardServices';

export async function writeTextRecord(technology: NfcTech, text: string): Promise<NfcWriteResult> {
  const bytes = Ndef.encodeMessage([Ndef.textRecord(text)]);
  if (technology === NfcTech.NdefFormatable) {
    await NfcManager.ndefFormatableHandlerAndroid.formatNdef(bytes);
    return { status: 'success' };
  }
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    return { status: 'unformatted' };
  }
  if (status === NdefStatus.ReadOnly) {
    return { status: 'readOnly' };
  }
  if (capacity < bytes.length) {
    return { status: 'tooSmall' };
  }
  await NfcManager.ndefHandler.writeNdefMessage(bytes);
  return { status: 'success' };
}

export async function readTextRecords(technology: NfcTech): Promise<NfcReadResult> {
  if (technology === NfcTech.NdefFormatable) {
    return { status: 'success', texts: [] };
  }
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    const texts = (tag?.ndefMessage ?? [])
      .filter((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
      .map((record) => Ndef.text.decodePayload(Uint8Array.from(record.payload)))
      // Despite its type, `decodePayload` returns null for invalid UTF-8.
      .filter(Boolean);
    return { status: 'success', texts };
  } catch (error) {
    // iOS reports an empty tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) {
      return { status: 'success', texts: [] };
    }
    throw error;
  }
}
