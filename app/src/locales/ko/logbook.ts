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
  untitledDive: '다이빙',
  diveCount_other: '{{count}}회',
  syncStates: {
    synced: '동기화됨',
    local: '기기에 저장',
    conflict: '충돌',
    refused: '수정 필요',
  },
  actions: {
    addDive: '로그 추가',
    import: '로그 가져오기',
  },
  empty: {
    title: '첫 로그를 남겨 보세요',
    hint: '수심과 시간만 있으면 돼요. 신호가 없어도 저장돼요.',
  },
  summary: {
    dives: '로그 수',
    totalTime: '총 잠수 시간',
    deepest: '최대 수심',
    includesEarlier_other: '로그 수에 이전 다이빙 {{count}}회가 포함돼요.',
    chartLabel_other: '최근 {{count}}회의 수심 차트, 최대 {{depth}}',
  },
  search: {
    label: '로그 검색',
    emptyTitle: '조건에 맞는 로그가 없어요',
  },
  picker: {
    title: '로그 선택',
    emptyTitle: '아직 로그가 없어요',
  },
};
