import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {
  guestHint: '로그는 신호가 없어도 기록되고 모든 기기에서 볼 수 있어요.',
  errors: {
    dive_conflict: '다른 기기에서 이 로그를 수정했어요.',
  },
  validation: {
    gas_over_100_percent: 'O₂와 He의 합은 100%를 넘을 수 없어요.',
  },
};
