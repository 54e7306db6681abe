import { findPostViolations, postContentSchema, type PostContent } from '@sumbi/core/posts/post';
import { describeFieldReason, describeIssue } from '../../lib/errorMessages';
import { buildPostContent, type PostDraft } from './postDraft';

export type DraftErrors = Partial<Record<keyof PostContent | `altTexts.${number}`, string>>;

/** Returns a message for each field whose value is over a limit or cannot be stored. */
export function findInvalidFields(draft: PostDraft): DraftErrors {
  const issues = postContentSchema.safeParse(buildPostContent(draft)).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]));
}

/** Returns a message for each field that the draft's type requires and that is still missing. */
export function findMissingFields(draft: PostDraft): DraftErrors {
  const mediaKinds = draft.items.map((item) => item.kind);
  const violations = Object.entries(findPostViolations(buildPostContent(draft), mediaKinds));
  return Object.fromEntries(
    violations.map(([field, reason]) => [field, describeFieldReason(reason)]),
  );
}
