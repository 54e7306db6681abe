import type { NewComment, PostComment } from '@sumbi/core/posts/comment';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { callApi } from '../../../services/api/api';
import { queryClient } from '../../../services/queryClient';
import { postKeys, updateCachedPost, updatePages, type Pages } from '../postCache';
import { refreshPost } from '../postQueries';

export function useComments(postId: string): PagedQuery<PostComment> {
  return usePagedQuery({
    queryKey: postKeys.comments(postId),
    fetchPage: (cursor) =>
      callApi(postEndpoints.listComments, { params: { id: postId }, query: { cursor } }),
  });
}

/** Sends the comment, then reloads the thread order and the count, which the server decides. */
export async function createComment(postId: string, comment: NewComment): Promise<void> {
  await callApi(postEndpoints.createComment, { params: { id: postId }, body: comment });
  void queryClient.invalidateQueries({ queryKey: postKeys.comments(postId) });
  refreshPost(postId);
}

export async function deleteComment({ id, postId }: PostComment): Promise<void> {
  updateCachedPost(postId, await callApi(postEndpoints.deleteComment, { params: { id } }));
  queryClient.setQueryData<Pages<PostComment>>(postKeys.comments(postId), (data) =>
    updatePages(data, (comments) =>
      comments.filter((comment) => comment.id !== id && comment.parentId !== id),
    ),
  );
}
