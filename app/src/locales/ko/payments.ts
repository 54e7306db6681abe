import type { payments as english } from '../en/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof english> = {
  status: {
    none: '서포터가 되어 주세요',
    active: '서포터로 함께하고 있어요',
    lapsed: '멤버십이 끝났어요',
    invitation: '멤버십은 숨비를 운영하는 힘이 돼요.',
    activeUntil: '{{date}}까지 이용할 수 있어요. 고마워요.',
    endedOn: '{{date}}에 끝났어요. 올린 파일은 그대로 남아요.',
  },
  benefits: {
    badge: '서포터 배지',
    badgeHint: '프로필에 표시돼요',
    quota: '사진·동영상 {{member}} GB',
    quotaHint: '기본 용량은 {{standard}} GB예요',
    alwaysFree: '로그, 내보내기, 자격증, 안전 가이드는 누구나 무료로 쓸 수 있어요.',
  },
  plans: {
    title: '요금제',
    yearly: '1년',
    monthly: '1개월',
    duration: '{{dayCount}}일',
    terms: '한 번만 결제하고 자동 갱신되지 않아요. 다시 구매하면 남은 기간에 더해져요.',
    join: '멤버십 가입',
    extend: '멤버십 연장',
    restore: '구매 복원',
  },
  donate: {
    title: '후원하기',
    explanation: '숨비 운영비에 보태는 일회성 후원이에요. 멤버십은 포함되지 않아요.',
    suggested: '추천 금액',
    amount: '금액',
    invalidAmount: '올바른 금액을 입력해 주세요.',
    action: '{{amount}} 후원하기',
  },
  history: {
    title: '결제 내역',
    empty: '멤버십과 후원 내역이 여기에 표시돼요.',
    yearly: '멤버십 1년',
    monthly: '멤버십 1개월',
    donation: '후원',
    showEarlier: '이전 내역 보기',
  },
  states: {
    pending: '확인 중',
    paid: '결제 완료',
    failed: '실패',
    refunded: '환불됨',
  },
  results: {
    joined: '멤버십이 적용됐어요. 고마워요!',
    donated: '후원해 주셔서 고마워요!',
    pending: '결제를 확인하고 있어요. 다시 결제하지 않아도 돼요.',
    failed: '결제에 실패했어요. 변경된 내용은 없어요.',
    restored: '구매 내역을 복원했어요.',
    nothingToRestore: '이 계정으로 복원할 구매 내역이 없어요.',
  },
  storeError: '스토어에 연결하지 못했어요.',
  errors: {
    purchases_unavailable: '이 버전의 숨비에서는 결제할 수 없어요.',
    receipt_taken: '다른 계정에서 구매한 내역이에요.',
    receipt_invalid: '스토어에서 이 구매를 확인하지 못했어요.',
    donation_too_small: '최소 후원 금액보다 적어요.',
  },
};
