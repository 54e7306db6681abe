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
    confirmTitle: '{{name}} 님을 차단할까요?',
    confirmMessage:
      '서로의 게시물, 댓글, 메시지가 보이지 않고 팔로우도 해제돼요. 상대방에게는 알리지 않아요.',
    blocked: '{{name}} 님을 차단했어요.',
    unblocked: '{{name}} 님의 차단을 해제했어요.',
    listTitle: '차단한 회원',
    emptyTitle: '차단한 회원이 없어요',
    emptyHint: '프로필, 게시물, 대화에서 상대를 차단할 수 있어요.',
    profileTitle: '{{name}} 님을 차단했어요',
    profileHint: '차단을 해제하면 게시물과 메시지를 다시 볼 수 있어요.',
  },
  picker: {
    title: '다이버 선택',
    search: '이름이나 아이디로 검색',
    emptyTitle: '다이버 찾기',
    emptyHint: '팔로우하는 다이버가 여기에 보여요. 다른 다이버는 검색해 보세요.',
    noMatchTitle: '검색 결과가 없어요',
    noMatchHint: '철자를 확인하거나 아이디로 검색해 보세요.',
  },
  profile: {
    message: '메시지',
    followsYou: '나를 팔로우해요',
    membershipBadge: '서포터',
    media: '사진·동영상',
    posts: '게시물',
    noMedia: '아직 사진이나 동영상이 없어요',
    noPosts: '아직 게시물이 없어요',
    firstPostHint: '물속에서 본 것을 다른 다이버에게 보여 주세요.',
    writePost: '게시물 올리기',
    options: '프로필 옵션',
  },
  shortcuts: {
    saved: '저장됨',
    stamps: '스탬프',
    training: '교육·자격증',
    membership: '멤버십',
  },
  guest: {
    title: '내 프로필을 만들어 보세요',
    hint: '로그인하면 로그 기록, 사진 공유, 팔로우, 리조트 예약을 할 수 있어요.',
    settings: '언어와 테마',
  },
  followLists: {
    followers: {
      title: '팔로워',
      emptyTitle: '아직 팔로워가 없어요',
    },
    following: {
      title: '팔로잉',
      emptyTitle: '아직 팔로우하는 다이버가 없어요',
    },
    emptyHint: '피드와 검색에서 다른 다이버를 만날 수 있어요.',
  },
  edit: {
    title: '프로필 편집',
    photo: '프로필 사진',
    bio: '소개',
    bioPlaceholder: '자주 가는 바다, 좋아하는 생물',
    saved: '프로필을 저장했어요.',
  },
};
