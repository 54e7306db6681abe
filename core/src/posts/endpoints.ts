import { z } from 'zod';
import { handleSchema } from '../accounts/profile';
import { defineEndpoint } from '../contract/endpoint';
import {
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from '../contract/fields';
import { createPageSchema, pageQuerySchema } from '../contract/paging';
import { commentSchema, newCommentSchema } from './comment';
import { newPostSchema, postContentSchema, postSchema, postTypeSchema } from './post';

const MAX_SEARCH_LENGTH = 100;

const flagSchema = z.union([z.boolean(), z.stringbool()]);
const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH);

/** Filters combine with AND. A false flag does not filter. */
const postFilterSchema = z
  .object({
    authorId: idSchema,
    authorHandle: handleSchema,
    siteId: idSchema,
    resortId: idSchema,
    type: postTypeSchema,
    hasVideo: flagSchema,
    hasMedia: flagSchema,
    /** Without the leading #. */
    tag: searchTextSchema,
    /** Words that the text must all contain. */
    q: searchTextSchema,
    following: flagSchema,
    saved: flagSchema,
  })
  .partial();
export type PostFilter = z.output<typeof postFilterSchema>;

const likeStateSchema = postSchema.pick({ isLiked: true, likeCount: true });
export type LikeState = z.output<typeof likeStateSchema>;

export const postEndpoints = {
  listPosts: defineEndpoint({
    method: 'GET',
    path: '/posts',
    summary: 'Visible posts, newest first, or last saved first. following and saved need a member.',
    access: 'public',
    query: pageQuerySchema.extend(postFilterSchema.shape),
    response: createPageSchema(postSchema),
  }),
  getPost: defineEndpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post.',
    access: 'public',
    params: idParamsSchema,
    response: postSchema,
  }),
  createPost: defineEndpoint({
    method: 'POST',
    path: '/posts',
    summary: "Publishes a post. A review replaces the member's earlier review of the place.",
    access: 'member',
    body: newPostSchema,
    response: postSchema,
  }),
  updatePost: defineEndpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Edits the member's own post.",
    access: 'member',
    params: idParamsSchema,
    body: postContentSchema.partial(),
    response: postSchema,
  }),
  deletePost: defineEndpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Deletes the member's own post with its comments and likes.",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  likePost: defineEndpoint({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Likes a post.',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  }),
  unlikePost: defineEndpoint({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Removes a like.',
    access: 'member',
    params: idParamsSchema,
    response: likeStateSchema,
  }),
  savePost: defineEndpoint({
    method: 'PUT',
    path: '/posts/:id/save',
    summary: "Adds a post to the member's saved posts.",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  unsavePost: defineEndpoint({
    method: 'DELETE',
    path: '/posts/:id/save',
    summary: "Removes a post from the member's saved posts.",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  listComments: defineEndpoint({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first, each followed by its replies, oldest first.",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  }),
  createComment: defineEndpoint({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Adds a comment or a reply.',
    access: 'member',
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
  }),
  deleteComment: defineEndpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Deletes a comment with its replies. Open to its author and to the post's author.",
    access: 'member',
    params: idParamsSchema,
    response: postSchema.pick({ commentCount: true }),
  }),
  listTags: defineEndpoint({
    method: 'GET',
    path: '/tags',
    summary: 'One page of the tags that start with q or, without q, the most used in recent posts.',
    access: 'public',
    query: z.object({ q: searchTextSchema.default('') }),
    response: createPageSchema(z.object({ label: z.string() })),
  }),
};
