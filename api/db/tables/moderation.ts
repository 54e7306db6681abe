import type { ModerationAction } from '@sumbi/core/moderation/endpoints';
import type { ReportReason, ReportState, ReportTargetType } from '@sumbi/core/moderation/report';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Timestamp } from '../columns';

export interface HiddenProfile {
  displayName: string;
  bio: string;
  avatarKey: string | null;
}

export interface ModerationTables {
  reportCases: {
    id: Generated<string>;
    targetType: ReportTargetType;
    authorId: string;
    postId: string | null;
    commentId: string | null;
    messageId: string | null;
    targetId: GeneratedAlways<string>;
    isOpen: Generated<boolean>;
    hiddenProfile: Json<HiddenProfile> | null;
    updatedAt: Timestamp;
  };
  reports: {
    id: Generated<string>;
    caseId: string;
    reporterId: string;
    reason: ReportReason;
    note: Generated<string>;
    state: Generated<ReportState>;
    createdAt: Timestamp;
  };
  moderationActions: {
    id: Generated<string>;
    moderatorId: string | null;
    authorId: string | null;
    targetType: ModerationAction['targetType'];
    targetId: string;
    action: ModerationAction['action'];
    subjectName: string | null;
    createdAt: Timestamp;
  };
}
