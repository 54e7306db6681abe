import { ApiError } from '@sumbi/core/contract/errors';
import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import { shouldAutoHide } from '@sumbi/core/moderation/report';
import { randomUUID } from 'node:crypto';
import { handleEndpoint } from '../route';
import { findById, saveItem } from '../store';
import { isContentVisible } from './posts';

export const reportRoutes = [
  handleEndpoint(moderationEndpoints.createReport, ({ store, viewer, body }) => {
    const earlierReports = store.reports.filter(({ targetId }) => targetId === body.targetId);
    const repeatedReport = earlierReports.find(({ reporterId }) => reporterId === viewer.id);
    if (repeatedReport) return repeatedReport;
    const post = findById(store.posts, body.targetId);
    const comment = findById(store.comments, body.targetId);
    if (body.targetType === 'post' || body.targetType === 'comment') {
      const content = post ?? comment;
      if (!content || !isContentVisible(store, viewer, content)) throw new ApiError('not_found');
      if (content.authorId === viewer.id) throw new ApiError('target_is_self');
      if (shouldAutoHide(body.targetType, earlierReports.length + 1)) content.status = 'hidden';
    }
    return saveItem(store.reports, {
      ...body,
      id: randomUUID(),
      postId: post?.id ?? comment?.postId ?? null,
      reporterId: viewer.id,
      state: 'open',
    });
  }),
];
