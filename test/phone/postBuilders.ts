import { randomUUID } from 'node:crypto';

export function buildPostMedia(overrides = {}) {
  return {
    key: randomUUID(),
    kind: 'image',
    width: 800,
    height: 600,
    durationSec: null,
    thumbhash: null,
    alt: '',
    ...overrides,
  };
}

export function buildPost(overrides = {}) {
  const author = {
    id: randomUUID(),
    handle: 'umi',
    displayName: 'Umi',
    avatarKey: null,
    membership: 'none',
  };
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    type: 'story',
    text: 'Mantas all morning',
    media: [],
    siteId: null,
    resortId: null,
    place: null,
    rating: null,
    diveFacts: null,
    likeCount: 0,
    commentCount: 0,
    status: 'active',
    createdAt: '2026-03-01T00:00:00.000Z',
    editedAt: null,
    isLiked: false,
    isSaved: false,
    isFollowingAuthor: false,
    ...overrides,
  };
}
