import type { statistics as english } from '../en/statistics';
import type { Translation } from '../translation';

export const statistics: Translation<typeof english> = {
  title: '統計',
  period: '期間',
  allYears: '全期間',
  loggedDives: 'ログ本数',
  averageTime: '平均時間',
  byMonth: '月別の本数',
  byYear: '年別の本数',
  byDepth: '最大水深の分布',
  byTemperature: '水温の分布',
  topSites: 'よく潜るポイント',
  topBuddies: 'よく潜るバディ',
  records: {
    title: '自己記録',
    deepest: '最大水深',
    longest: '最長時間',
    coldest: '最低水温',
    warmest: '最高水温',
    clearest: '最高透明度',
  },
};
