import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_already_decided: '다른 운영자가 이미 처리했어요.',
  },
  report: {
    titles: {
      post: '게시물 신고',
      comment: '댓글 신고',
      message: '메시지 신고',
      member: '회원 신고',
    },
    hint: '운영자가 내용을 검토해요. 누가 신고했는지는 작성자에게 알리지 않아요.',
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
};
