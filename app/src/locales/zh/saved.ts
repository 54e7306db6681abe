import type { saved as english } from '../en/saved';
import type { Translation } from '../translation';

export const saved: Translation<typeof english> = {
  guestHint: '收藏想再看的动态和指南。',
  posts: {
    title: '动态',
    emptyTitle: '还没有收藏的动态',
    emptyHint: '点按动态上的书签即可收藏到这里。',
    browse: '去看动态',
  },
  guides: {
    title: '指南',
    emptyTitle: '还没有加书签的指南',
    emptyHint: '给文章加上书签，下水前就能快速找到。',
    browse: '浏览指南',
  },
};
