import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_already_decided: '다른 관리자가 이미 처리했어요.',
  },
  report: {
    titles: {
      post: '게시물 신고',
      comment: '댓글 신고',
      message: '메시지 신고',
      member: '회원 신고',
    },
    hint: '관리자가 내용을 검토해요. 누가 신고했는지는 작성자에게 알리지 않아요.',
    reason: '어떤 문제가 있나요?',
    note: '자세한 내용 (선택)',
    send: '신고하기',
    sent: '신고가 접수됐어요. 고마워요.',
  },
  reasons: {
    spam: '스팸',
    harassment: '괴롭힘',
    inappropriate: '부적절한 내용',
    unsafe_diving: '위험한 다이빙',
    wildlife_harm: '해양 생물 훼손',
    other: '기타',
  },
  moderatorsOnly: '관리자 전용 화면이에요',
  moderatorsOnlyHint: '문제가 있는 내용은 해당 메뉴에서 신고해 주세요.',
  tabs: {
    reports: '신고',
    sites: '포인트',
    resorts: '리조트',
    history: '기록',
  },
  targets: {
    post: '게시물',
    comment: '댓글',
    message: '메시지',
    member: '프로필',
    site_proposal: '포인트 제안',
    resort_application: '리조트 신청',
  },
  cases: {
    open: {
      filter: '검토 대기',
      emptyTitle: '검토할 신고가 없어요',
      emptyHint: '새 신고가 오래된 순으로 여기에 보여요.',
    },
    closed: {
      filter: '처리 완료',
      emptyTitle: '처리한 신고가 없어요',
      emptyHint: '처리한 신고는 여기에서 결정을 바꿀 수 있어요.',
    },
    hidden: '숨김',
    reportCount_other: '신고 {{count}}건',
    openPost: '게시물 열기',
    openAttachment: '첨부 {{position}} 열기',
  },
  decisions: {
    hide: '숨기기',
    keepHidden: '숨김 유지',
    restore: '복원',
    dismiss: '기각',
  },
  decided: {
    hide: '숨겼어요. 작성자에게 알렸어요.',
    restore: '복원했어요. 작성자에게 알렸어요.',
    dismiss: '신고를 기각했어요.',
  },
  formerModerator: '전 관리자',
  credits: {
    hide: '{{name}} 님이 숨김',
    auto_hide: '자동으로 숨김',
    restore: '{{name}} 님이 복원',
    dismiss: '{{name}} 님이 기각',
    approve: '{{name}} 님이 승인',
    reject: '{{name}} 님이 반려',
  },
  history: {
    emptyTitle: '아직 처리 기록이 없어요',
    emptyHint: '누가 언제 처리했는지 모두 여기에 남아요.',
  },
};
