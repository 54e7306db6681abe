import type { members as english } from '../en/members';
import type { Translation } from '../translation';

export const members: Translation<typeof english> = {
  errors: {
    target_is_self: '내 계정에는 할 수 없는 작업이에요.',
  },
  follow: {
    follow: '팔로우',
    following: '팔로잉',
    followMember: '{{name}} 팔로우',
    followingMember: '{{name}} 팔로잉',
  },
  block: {
    block: '차단',
    unblock: '차단 해제',
    unblockMember: '{{name}} 차단 해제',
    confirmTitle: '{{name}}님을 차단할까요?',
    confirmMessage:
      '서로의 게시물, 댓글, 메시지가 보이지 않고 팔로우도 해제돼요. 상대방에게는 알리지 않아요.',
    blocked: '{{name}}님을 차단했어요.',
    unblocked: '{{name}}님의 차단을 해제했어요.',
  },
  picker: {
    title: '다이버 선택',
    search: '이름이나 아이디로 검색',
    emptyTitle: '다이버 찾기',
    emptyHint: '팔로우하는 다이버가 여기에 보여요. 다른 다이버는 검색해 보세요.',
    noMatchTitle: '검색 결과가 없어요',
    noMatchHint: '철자를 확인하거나 아이디로 검색해 보세요.',
  },
};
