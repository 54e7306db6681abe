import { z } from 'zod';
import { memberSummarySchema } from '../accounts/user';
import { createRequiredTextSchema, idSchema, timestampSchema } from '../contract/fields';
import { contentStatusSchema } from './post';

const MAX_COMMENT_LENGTH = 500;

export const newCommentSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_COMMENT_LENGTH),
  /** The comment that is answered. A reply to a reply joins the same thread. */
  parentId: idSchema.nullable().default(null),
});
export type NewComment = z.output<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: memberSummarySchema,
  /** The first comment of the thread. */
  parentId: idSchema.nullable(),
  text: z.string(),
  status: contentStatusSchema,
  createdAt: timestampSchema,
});
export type PostComment = z.output<typeof commentSchema>;
