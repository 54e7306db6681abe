import type { ServerContext } from '../lib/context';
import { handleJob, scheduleJob, type JobHandler } from '../lib/jobQueue';
import { sendAccountMail, sendAccountMailJob } from '../services/accounts/accountMail';
import { deleteExpiredChallenges } from '../services/accounts/mailChallenges';
import { deleteIdleSessions } from '../services/accounts/sessions';

export function createAccountJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(sendAccountMailJob, (mail) => sendAccountMail(context, mail)),
    scheduleJob('delete_idle_sessions', '27 3 * * *', () => deleteIdleSessions(context)),
    scheduleJob('delete_expired_mail_challenges', '29 * * * *', () =>
      deleteExpiredChallenges(context),
    ),
  ];
}
