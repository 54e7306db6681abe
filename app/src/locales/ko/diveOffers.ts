import type { diveOffers as english } from '../en/diveOffers';
import type { Translation } from '../translation';

export const diveOffers: Translation<typeof english> = {
  title: '공유받은 다이빙',
  offerCount_other: '공유받은 다이빙이 {{count}}건 있어요.',
  fromBuddy: '{{name}} 님이 버디로 태그했어요',
  fromResort: '{{name}}에서 기록한 다이빙이에요',
  sameDayCount_other: '이날 기록한 로그가 이미 {{count}}개 있어요.',
  add: '내 로그에 추가',
  added: '로그에 추가했어요.',
  dismiss: '무시',
  emptyTitle: '공유받은 다이빙이 없어요',
  emptyHint: '버디가 나를 태그하거나 리조트가 다이빙을 기록하면 여기서 한 번에 추가할 수 있어요.',
};
