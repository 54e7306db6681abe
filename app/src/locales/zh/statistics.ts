import type { statistics as english } from '../en/statistics';
import type { Translation } from '../translation';

export const statistics: Translation<typeof english> = {
  title: '统计',
  period: '时间范围',
  allYears: '全部',
  loggedDives: '日志数',
  averageTime: '平均时长',
  byMonth: '每月潜水次数',
  byYear: '每年潜水次数',
  byDepth: '最大深度分布',
  byTemperature: '水温分布',
  topSites: '常去的潜点',
  topBuddies: '常一起的潜伴',
  records: {
    title: '个人纪录',
    deepest: '最深',
    longest: '最久',
    coldest: '最冷',
    warmest: '最暖',
    clearest: '最佳能见度',
  },
};
