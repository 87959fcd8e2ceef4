import type { Config } from '../config.ts';

const KANNEL_TIMEOUT_MS = 8000;
const KANNEL_CODING_UCS2 = '2';
const PRINTABLE_ASCII = /^[ -~]*$/;

export interface SmsMessage {
  /** E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}

type KannelConfig = Pick<
  Config,
  'KANNEL_URL' | 'KANNEL_USERNAME' | 'KANNEL_PASSWORD' | 'KANNEL_SENDER'
>;

/** Returns null without a gateway. Kannel's 202 means queued, not delivered. */
export function createKannelSmsSender(config: KannelConfig): SmsSender | null {
  const { KANNEL_URL, KANNEL_USERNAME, KANNEL_PASSWORD, KANNEL_SENDER } = config;
  if (!KANNEL_URL || !KANNEL_USERNAME || !KANNEL_PASSWORD) {
    return null;
  }

  return {
    async send({ to, text }) {
      const encoding = PRINTABLE_ASCII.test(text)
        ? null
        : { coding: KANNEL_CODING_UCS2, charset: 'UTF-8' };
      const parameters = {
        username: KANNEL_USERNAME,
        password: KANNEL_PASSWORD,
        from: KANNEL_SENDER,
        to,
        text,
        ...encoding,
      };
      const url = new URL(KANNEL_URL);
      for (const [name, value] of Object.entries(parameters)) {
        url.searchParams.set(name, value);
      }

      const response = await fetch(url, {
        signal: AbortSignal.timeout(KANNEL_TIMEOUT_MS),
        redirect: 'error',
      });
      await response.body?.cancel();
      if (response.status !== 202) {
        throw Object.assign(
          new Error(`Kannel sendsms returned status ${response.status}, expected 202`),
          { code: `KANNEL_${response.status}` },
        );
      }
    },
  };
}
