import { ApiError } from '@sumbi/core/contract/errors';
import { postEndpoints, type LikeState, type PostFilter } from '@sumbi/core/posts/endpoints';
import {
  findPostViolations,
  type NewPost,
  type Post,
  type PostContent,
} from '@sumbi/core/posts/post';
import { normalizeSearchText } from '@sumbi/core/text/normalize';
import { handleEndpoint, takePage } from '../route';
import {
  findById,
  getById,
  getTimestamp,
  saveItem,
  type Account,
  type Store,
  type StoredPost,
} from '../store';
import { createNotification } from './notifications';

const EMPTY_CONTENT: Omit<PostContent, 'type'> = {
  text: '',
  mediaKeys: [],
  altTexts: [],
  siteId: null,
  resortId: null,
  placeName: null,
  rating: null,
  diveFacts: null,
};

export function isContentVisible(
  store: Store,
  viewer: Account | undefined,
  { authorId, status }: Pick<Post, 'authorId' | 'status'>,
): boolean {
  const isReadable = status === 'active' || authorId === viewer?.id;
  return isReadable && !store.isBlockedBetween(viewer?.id, authorId);
}

/** The returned posts share their sets of member ids with the store. */
export function listVisiblePosts(store: Store, viewer: Account | undefined): (StoredPost & Post)[] {
  const viewerId = viewer?.id ?? '';
  return store.posts
    .filter((post) => isContentVisible(store, viewer, post))
    .map((post) => ({
      ...post,
      author: store.getMemberSummary(post.authorId),
      likeCount: post.likerIds.size,
      commentCount: store.comments.filter(
        ({ postId, status }) => postId === post.id && status === 'active',
      ).length,
      isLiked: post.likerIds.has(viewerId),
      isSaved: post.saverIds.has(viewerId),
      isFollowingAuthor: viewer?.followeeIds.has(post.authorId) ?? false,
    }));
}

function matchesFilter(post: Post, filter: PostFilter): boolean {
  const equalityFields = ['authorId', 'siteId', 'resortId', 'type'] as const;
  const searchText = filter.tag ? `#${filter.tag}` : (filter.q ?? '');
  return (
    equalityFields.every((field) => !filter[field] || filter[field] === post[field]) &&
    (!filter.hasMedia || post.media.length > 0) &&
    (!filter.hasVideo || post.media.some(({ kind }) => kind === 'video')) &&
    (!filter.following || post.isFollowingAuthor) &&
    (!filter.saved || post.isSaved) &&
    normalizeSearchText(post.text).includes(normalizeSearchText(searchText))
  );
}

function insertPost(store: Store, authorId: string, input: NewPost): void {
  const content = { ...EMPTY_CONTENT, ...input };
  const media = content.mediaKeys.map((key, index) => ({
    ...store.getOwnMedia(authorId, key),
    alt: content.altTexts[index] ?? '',
  }));
  const fields = findPostViolations(
    content,
    media.map(({ kind }) => kind),
  );
  if (Object.keys(fields).length > 0) throw new ApiError('invalid_input', { fields });
  const placeId = content.siteId ?? content.resortId;
  const isOwnReviewOfPlace = (post: StoredPost): boolean =>
    post.type === 'review' &&
    post.authorId === authorId &&
    (post.siteId ?? post.resortId) === placeId;
  if (content.type === 'review')
    store.posts = store.posts.filter((post) => !isOwnReviewOfPlace(post));
  saveItem(store.posts, {
    ...content,
    authorId,
    media,
    place: findById([...store.sites, ...store.resorts], placeId) ?? null,
    status: 'active',
    createdAt: getTimestamp(),
    editedAt: null,
    likerIds: new Set<string>(),
    saverIds: new Set<string>(),
  });
}

function getLikeState({ likerIds }: StoredPost, viewer: Account): LikeState {
  return { isLiked: likerIds.has(viewer.id), likeCount: likerIds.size };
}

export const postRoutes = [
  handleEndpoint(postEndpoints.listPosts, ({ store, viewer, query }) =>
    takePage(
      listVisiblePosts(store, viewer).filter((post) => matchesFilter(post, query)),
      query,
    ),
  ),
  handleEndpoint(postEndpoints.getPost, ({ store, viewer, params }) =>
    getById(listVisiblePosts(store, viewer), params.id),
  ),
  handleEndpoint(postEndpoints.createPost, ({ store, viewer, body }) => {
    const existingPost = findById(store.posts, body.id);
    if (existingPost && existingPost.authorId !== viewer.id) throw new ApiError('id_taken');
    if (!existingPost) insertPost(store, viewer.id, body);
    return getById(listVisiblePosts(store, viewer), body.id);
  }),
  handleEndpoint(postEndpoints.likePost, ({ store, viewer, params }) => {
    const post = getById(listVisiblePosts(store, viewer), params.id);
    if (!post.isLiked) {
      createNotification(store, {
        userId: post.authorId,
        actorId: viewer.id,
        kind: 'like',
        refId: post.id,
      });
    }
    post.likerIds.add(viewer.id);
    return getLikeState(post, viewer);
  }),
  handleEndpoint(postEndpoints.unlikePost, ({ store, viewer, params }) => {
    const post = getById(listVisiblePosts(store, viewer), params.id);
    post.likerIds.delete(viewer.id);
    return getLikeState(post, viewer);
  }),
  handleEndpoint(postEndpoints.savePost, ({ store, viewer, params }) => {
    getById(listVisiblePosts(store, viewer), params.id).saverIds.add(viewer.id);
  }),
  handleEndpoint(postEndpoints.unsavePost, ({ store, viewer, params }) => {
    findById(store.posts, params.id)?.saverIds.delete(viewer.id);
  }),
  handleEndpoint(postEndpoints.listComments, ({ store, viewer, params, query }) => {
    const post = getById(listVisiblePosts(store, viewer), params.id);
    const comments = store.comments.filter(
      (comment) => comment.postId === post.id && isContentVisible(store, viewer, comment),
    );
    return takePage(comments, query);
  }),
  handleEndpoint(postEndpoints.createComment, ({ store, viewer, params, body }) => {
    const post = getById(listVisiblePosts(store, viewer), params.id);
    const repeatedComment = findById(store.comments, body.id);
    if (repeatedComment) return repeatedComment;
    createNotification(store, {
      userId: post.authorId,
      actorId: viewer.id,
      kind: 'comment',
      refId: post.id,
    });
    return saveItem(store.comments, {
      ...body,
      postId: post.id,
      authorId: viewer.id,
      author: store.getMemberSummary(viewer.id),
      status: 'active',
      createdAt: getTimestamp(),
    });
  }),
];
