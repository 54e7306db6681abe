import { sql } from 'kysely';
import type { ServerContext } from '../lib/context';
import { handleJob, scheduleJob, type JobHandler } from '../lib/jobQueue';
import { sendMailJob } from '../services/mail/mailQueue';
import { sendMail } from '../services/mail/sendMail';

export function createSystemJobs({ db, settings }: ServerContext): JobHandler[] {
  return [
    handleJob(sendMailJob, (mail) => sendMail(settings, mail)),
    scheduleJob('delete_expired_rate_limits', '7 * * * *', async () => {
      await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
    }),
    // The payload of a permanently failed job can hold an e-mail address.
    scheduleJob('delete_failed_jobs', '17 3 * * *', async () => {
      await sql`
        SELECT FROM graphile_worker.complete_jobs(array(
          SELECT id FROM graphile_worker.jobs
          WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'))`.execute(db);
    }),
  ];
}
