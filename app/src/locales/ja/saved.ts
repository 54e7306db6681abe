import type { saved as english } from '../en/saved';
import type { Translation } from '../translation';

export const saved: Translation<typeof english> = {
  guestHint: 'あとで見返したい投稿やガイドを保存できます。',
  posts: {
    title: '投稿',
    emptyTitle: '保存した投稿はありません',
    emptyHint: '投稿のブックマークをタップすると、ここに保存されます。',
    browse: 'フィードを見る',
  },
  guides: {
    title: 'ガイド',
    emptyTitle: 'ブックマークしたガイドはありません',
    emptyHint: '記事をブックマークすると、潜る前にすぐ見返せます。',
    browse: 'ガイドを見る',
  },
};
