import type { saved as english } from '../en/saved';
import type { Translation } from '../translation';

export const saved: Translation<typeof english> = {
  guestHint: '다시 보고 싶은 게시물과 가이드를 모아 두세요.',
  posts: {
    title: '게시물',
    emptyTitle: '저장한 게시물이 없어요',
    emptyHint: '게시물의 북마크를 누르면 여기에 저장돼요.',
    browse: '피드 보기',
  },
  guides: {
    title: '가이드',
    emptyTitle: '북마크한 가이드가 없어요',
    emptyHint: '글을 북마크해 두면 다이빙 전에 바로 찾을 수 있어요.',
    browse: '가이드 보기',
  },
};
