import type { NewComment, PostComment } from '@sumbi/core/posts/comment';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { newPostSchema, Post } from '@sumbi/core/posts/post';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { ApiCaller } from '../../dev/server/apiCaller';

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
