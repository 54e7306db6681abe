import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { createComment, deleteComment, listComments } from '../services/posts/comments';
import { likePost, savePost, unlikePost, unsavePost } from '../services/posts/reactions';
import { getPost, listPosts } from '../services/posts/readPosts';
import { listTags } from '../services/posts/tags';
import { createPost, deletePost, updatePost } from '../services/posts/writePosts';

export function createPostRoutes(context: ServerContext): Route[] {
  const { db } = context;
  return [
    handleEndpoint(postEndpoints.listPosts, ({ viewer, query }) =>
      listPosts(context, viewer?.id ?? null, query),
    ),
    handleEndpoint(postEndpoints.getPost, ({ viewer, params }) => getPost(db, params.id, viewer)),
    handleEndpoint(postEndpoints.createPost, ({ viewer, body }) =>
      createPost(context, viewer, body),
    ),
    handleEndpoint(postEndpoints.updatePost, ({ viewer, params, body }) =>
      updatePost(context, viewer, params.id, body),
    ),
    handleEndpoint(postEndpoints.deletePost, async ({ viewer, params }) => {
      await deletePost(db, viewer, params.id);
      return {};
    }),
    handleEndpoint(postEndpoints.likePost, ({ viewer, params }) =>
      likePost(db, viewer.id, params.id),
    ),
    handleEndpoint(postEndpoints.unlikePost, ({ viewer, params }) =>
      unlikePost(db, viewer.id, params.id),
    ),
    handleEndpoint(postEndpoints.savePost, async ({ viewer, params }) => {
      await savePost(context, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(postEndpoints.unsavePost, async ({ viewer, params }) => {
      await unsavePost(db, viewer.id, params.id);
      return {};
    }),
    handleEndpoint(postEndpoints.listComments, ({ viewer, params, query }) =>
      listComments(db, viewer, params.id, query),
    ),
    handleEndpoint(postEndpoints.createComment, ({ viewer, params, body }) =>
      createComment(context, viewer.id, params.id, body),
    ),
    handleEndpoint(postEndpoints.deleteComment, ({ viewer, params }) =>
      deleteComment(db, viewer.id, params.id),
    ),
    handleEndpoint(postEndpoints.listTags, ({ viewer, query }) =>
      listTags(db, viewer?.id ?? null, query.q),
    ),
  ];
}
