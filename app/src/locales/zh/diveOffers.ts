import type { diveOffers as english } from '../en/diveOffers';
import type { Translation } from '../translation';

export const diveOffers: Translation<typeof english> = {
  title: '分享给你的潜水',
  offerCount_other: '有 {{count}} 条潜水记录分享给你。',
  fromBuddy: '{{name}} 把你标记为潜伴',
  fromResort: '{{name}} 记录了这次潜水',
  sameDayCount_other: '你在这一天已有 {{count}} 条日志。',
  add: '加入我的日志',
  added: '已加入日志。',
  dismiss: '忽略',
  emptyTitle: '没有分享给你的潜水',
  emptyHint: '潜伴标记你或潜店记录你的潜水后，可在这里一键加入日志。',
};
