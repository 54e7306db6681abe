import { hashPassword } from '@sumbi/api/server/services/accounts/passwords';
import type { MemberCaller, MemberValues } from '@sumbi/dev/server/apiCaller';
import type { MailInbox, ReceivedMail } from '@sumbi/dev/server/mailInbox';
import { randomBytes } from 'node:crypto';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'soft coral garden';

export interface AccountMail extends ReceivedMail {
  link: string;
  token: string;
  code: string;
}

export function createTestEmail(): string {
  return `diver.${randomBytes(4).toString('hex')}@sumbi.test`;
}

export async function createPasswordMember(
  server: TestServer,
  values: MemberValues = {},
): Promise<MemberCaller> {
  return server.createMember({ passwordHash: await hashPassword(TEST_PASSWORD), ...values });
}

/** Returns the newest mail to `email` that holds a link and a code. */
export function findAccountMail(inbox: MailInbox, email: string): AccountMail | undefined {
  for (const mail of inbox.mails.toReversed()) {
    const [link, token] = /\S+\?token=(\w+)\S*/.exec(mail.text) ?? [];
    const [code] = /^\d{6}$/m.exec(mail.text) ?? [];
    if (mail.to === email && link && token && code) return { ...mail, link, token, code };
  }
  return undefined;
}

/** Runs the queued jobs and returns the newest account mail to `email`. */
export async function deliverAccountMail(server: TestServer, email: string): Promise<AccountMail> {
  await server.runQueuedJobs();
  const mail = findAccountMail(server.inbox, email);
  if (!mail) throw new Error(`No account mail was delivered to ${email}`);
  return mail;
}
