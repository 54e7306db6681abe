import type { NewComment, PostComment } from '@sumbi/core/posts/comment';
import { postEndpoints, type PostFilter } from '@sumbi/core/posts/endpoints';
import type { newPostSchema, Post } from '@sumbi/core/posts/post';
import type { ApiCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';

/** Publishes a post through the API. The default is a story without media. */
export function createTestPost(
  member: ApiCaller,
  values: Partial<z.input<typeof newPostSchema>> = {},
): Promise<Post> {
  return member.call(postEndpoints.createPost, {
    body: { id: randomUUID(), type: 'story', text: 'A calm morning dive.', ...values },
  });
}

export function createTestComment(
  member: ApiCaller,
  postId: string,
  values: Partial<NewComment> = {},
): Promise<PostComment> {
  return member.call(postEndpoints.createComment, {
    params: { id: postId },
    body: { id: randomUUID(), text: 'What a dive!', ...values },
  });
}

/** Returns the ids on all pages of a post list. */
export async function listPostIds(
  caller: ApiCaller,
  query: PostFilter & { limit?: number; cursor?: string },
): Promise<string[]> {
  const { items, nextCursor } = await caller.call(postEndpoints.listPosts, { query });
  const laterIds = nextCursor ? await listPostIds(caller, { ...query, cursor: nextCursor }) : [];
  return [...items.map((post) => post.id), ...laterIds];
}
