import type { statistics as english } from '../en/statistics';
import type { Translation } from '../translation';

export const statistics: Translation<typeof english> = {
  title: '통계',
  period: '기간',
  allYears: '전체',
  loggedDives: '로그 수',
  averageTime: '평균 시간',
  byMonth: '월별 다이빙',
  byYear: '연도별 다이빙',
  byDepth: '최대 수심 분포',
  byTemperature: '수온 분포',
  topSites: '자주 간 포인트',
  topBuddies: '자주 함께한 버디',
  records: {
    title: '나의 기록',
    deepest: '최대 수심',
    longest: '최장 시간',
    coldest: '최저 수온',
    warmest: '최고 수온',
    clearest: '최고 시야',
  },
};
