import { createTransport } from 'nodemailer';

/** Per SMTP step; keeps a failed delivery inside the app's 10 s request timeout. */
const SMTP_TIMEOUT_MS = 4000;

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(message: EmailMessage): Promise<void>;
}

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const transportUrl = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from: { name: 'Karité', address: fromAddress },
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
