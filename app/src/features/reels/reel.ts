import type { Post, PostMedia } from '@sumbi/core/posts/post';

/** One video of a post. Its media key identifies it. */
export interface Reel {
  post: Post;
  media: PostMedia;
}

/** Lists every video of `posts`, with those of `firstPost` moved to the start. */
export function listReels(posts: Post[], firstPost?: Post): Reel[] {
  const orderedPosts = firstPost
    ? [firstPost, ...posts.filter((post) => post.id !== firstPost.id)]
    : posts;
  return orderedPosts.flatMap((post) =>
    post.media.filter((media) => media.kind === 'video').map((media) => ({ post, media })),
  );
}
