import { z } from 'zod';
import type { Database } from '../../lib/database';
import { enqueueJob, type JobType } from '../../lib/jobQueue';

// Mail is plain text, so that a member's words are never interpreted as markup.
const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });
export type Mail = z.infer<typeof mailSchema>;

export const sendMailJob: JobType<Mail> = {
  name: 'send_mail',
  payloadSchema: mailSchema,
  maxAttempts: 14,
};

export async function enqueueMail(db: Database, mail: Mail): Promise<void> {
  await enqueueJob(db, sendMailJob, mail);
}
