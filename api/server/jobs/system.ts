import { sql } from 'kysely';
import type { ServerContext } from '../lib/context';
import { handleJob, scheduleJob, type JobHandler } from '../lib/jobQueue';
import { sendMailJob } from '../services/mail/mailQueue';
import { sendMail } from '../services/mail/sendMail';

export function createSystemJobs({ db, settings, clock }: ServerContext): JobHandler[] {
  return [
    handleJob(sendMailJob, (mail) => sendMail(settings, mail)),
    scheduleJob('delete_expired_rate_limits', '7 * * * *', async () => {
      await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
    }),
    // graphile-worker would keep the jobs of a killed process locked for four hours.
    // The longest job, a video rendition, times out after ten minutes.
    scheduleJob('unlock_abandoned_jobs', '*/5 * * * *', async () => {
      await sql`
        SELECT graphile_worker.force_unlock_workers(array(
          SELECT DISTINCT locked_by FROM graphile_worker.jobs
          WHERE locked_at < ${clock.now()}::timestamptz - interval '15 minutes'))`.execute(db);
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
