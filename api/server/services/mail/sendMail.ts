import { createTransport } from 'nodemailer';
import type { Settings } from '../../lib/settings';
import type { Mail } from './mailQueue';

const SMTP_TIMEOUT_MS = 20_000;

/** Sends over SMTP. Call it only from a job, which retries it. */
export async function sendMail(settings: Settings, { to, subject, text }: Mail): Promise<void> {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: settings.MAIL_FROM,
      to: { name: '', address: to },
      subject,
      text,
    });
  } catch (error) {
    // The SMTP response text can quote the recipient, so only the codes reach the log.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    throw new Error(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
  }
}
