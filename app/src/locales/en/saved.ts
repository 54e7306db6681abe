export const saved = {
  guestHint: 'Keep the posts and guides that you want to come back to.',
  posts: {
    title: 'Posts',
    emptyTitle: 'No saved posts',
    emptyHint: 'Tap the bookmark on a post to keep it here.',
    browse: 'Go to Feed',
  },
  guides: {
    title: 'Guides',
    emptyTitle: 'No bookmarked guides',
    emptyHint: 'Bookmark an article to find it again before a dive.',
    browse: 'Browse guides',
  },
};
