import type { MailRequest } from '@sumbi/core/accounts/endpoints';
import {
  APP_LINK_PREFIX,
  MAIL_LINK_PATHS,
  MAIL_PURPOSES,
  type MailPurpose,
} from '@sumbi/core/accounts/mailLinks';
import { localeSchema } from '@sumbi/core/contract/fields';
import { z } from 'zod';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { enqueueJob, type JobType } from '../../lib/jobQueue';
import type { NamedRateLimitRule } from '../../lib/rateLimiter';
import { sendMailJob } from '../mail/mailQueue';
import { sendMail } from '../mail/sendMail';
import { composeAccountMail } from './accountMailTexts';
import { findAddressOwner, type AddressOwner } from './addresses';
import { CHALLENGE_LIFETIMES_MS, issueChallenge } from './mailChallenges';

export const RECIPIENT_LIMIT: NamedRateLimitRule = {
  name: 'mail_recipient',
  points: 6,
  durationSec: 3600,
};

const accountMailSchema = z.object({
  email: z.string(),
  purpose: z.enum(MAIL_PURPOSES),
  fallbackLocale: localeSchema,
  offersApp: z.boolean(),
});
type AccountMail = z.infer<typeof accountMailSchema>;

export const sendAccountMailJob: JobType<AccountMail> = {
  name: 'send_account_mail',
  payloadSchema: accountMailSchema,
  maxAttempts: sendMailJob.maxAttempts,
};

export async function enqueueAccountMail(
  db: Database,
  purpose: MailPurpose,
  { email, locale = 'en', redirectUri }: MailRequest,
): Promise<void> {
  await enqueueJob(db, sendAccountMailJob, {
    email,
    purpose,
    fallbackLocale: locale,
    // No part of redirectUri reaches the mail, so a client cannot direct the token elsewhere.
    offersApp: redirectUri === APP_LINK_PREFIX + MAIL_LINK_PATHS[purpose],
  });
}

/** Queues a mail. The response is the same whether or not the address has an account. */
export async function requestAccountMail(
  context: ServerContext,
  purpose: MailPurpose,
  request: MailRequest,
): Promise<void> {
  await context.rateLimiter.consumePoint(RECIPIENT_LIMIT, request.email);
  await enqueueAccountMail(context.db, purpose, request);
}

function isMailApplicable(purpose: MailPurpose, owner: AddressOwner | undefined): boolean {
  if (purpose === 'confirm_email') return owner?.emailConfirmedAt === null;
  if (purpose === 'reset_password') return owner !== undefined;
  return true;
}

/**
 * Creates the secrets at delivery, so that the queue never stores them and an SMTP outage does not
 * shorten their lifetime.
 */
export async function sendAccountMail(
  context: ServerContext,
  { email, purpose, fallbackLocale, offersApp }: AccountMail,
): Promise<void> {
  const owner = await findAddressOwner(context.db, email);
  if (!isMailApplicable(purpose, owner)) return;
  const { token, code } = await issueChallenge(context, email, purpose);
  // Mail clients do not link custom schemes, so the web page passes the token on to the app.
  const query = `token=${token}${offersApp ? '&client=app' : ''}`;
  const mail = composeAccountMail(purpose, owner?.locale ?? fallbackLocale, {
    to: email,
    link: `${context.settings.PUBLIC_URL}/${MAIL_LINK_PATHS[purpose]}?${query}`,
    code,
    lifetimeMs: CHALLENGE_LIFETIMES_MS[purpose],
  });
  await sendMail(context.settings, mail);
}
