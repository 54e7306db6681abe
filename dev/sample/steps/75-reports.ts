import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import type { ReportInput } from '@sumbi/core/moderation/report';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { randomUUID } from 'node:crypto';
import type { MemberCaller } from '../../server/apiCaller';
import type { SampleContext } from '../loadSampleContent';
import { uploadSamplePicture } from '../pictures';

type SampleMembers = SampleContext['members'];

async function sendReport(reporter: MemberCaller, body: ReportInput): Promise<void> {
  await reporter.call(moderationEndpoints.createReport, { body });
}

async function addDismissedReport({ seoyeon, moderator, marco }: SampleMembers): Promise<void> {
  await sendReport(seoyeon, { targetType: 'member', targetId: marco.id, reason: 'spam', note: '' });
  const { items } = await moderator.call(moderationEndpoints.listReportCases, { query: {} });
  for (const { id } of items.filter(({ targetId }) => targetId === marco.id)) {
    await moderator.call(moderationEndpoints.decideReportCase, {
      params: { id },
      body: { decision: 'dismiss' },
    });
  }
}

/** Leaves an auto-hidden post and a reported comment in the queue. */
async function addOpenReports({ haoran, freya, umi, marco }: SampleMembers): Promise<void> {
  const photo = await uploadSamplePicture(haoran, 'reported', { subject: 'turtle' });
  const post = await haoran.call(postEndpoints.createPost, {
    body: {
      id: randomUUID(),
      type: 'photo',
      text: 'Tip: hold on to the shell and a turtle will tow you along the whole reef.',
      mediaKeys: [photo.key],
    },
  });
  const comment = await haoran.call(postEndpoints.createComment, {
    params: { id: post.id },
    body: {
      id: randomUUID(),
      text: 'Also selling used regulators, no service needed. Message me.',
    },
  });
  await sendReport(marco, {
    targetType: 'comment',
    targetId: comment.id,
    reason: 'unsafe_diving',
    note: '',
  });
  const postReport = { targetType: 'post', targetId: post.id, reason: 'wildlife_harm' } as const;
  await sendReport(freya, {
    ...postReport,
    note: 'A turtle that is held cannot surface to breathe.',
  });
  await sendReport(umi, { ...postReport, note: '' });
  await sendReport(marco, { ...postReport, reason: 'inappropriate', note: '' });
}

export default async function addReports({ members }: SampleContext): Promise<void> {
  await addDismissedReport(members);
  await addOpenReports(members);
}
