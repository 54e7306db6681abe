import type { diveOffers as english } from '../en/diveOffers';
import type { Translation } from '../translation';

export const diveOffers: Translation<typeof english> = {
  title: '共有されたダイブ',
  offerCount_other: '{{count}}本のダイブが共有されています。',
  fromBuddy: '{{name}}さんがあなたをバディにタグ付けしました',
  fromResort: '{{name}}が記録したダイブです',
  sameDayCount_other: 'この日のログはすでに{{count}}本あります。',
  add: 'ログに追加',
  added: 'ログに追加しました。',
  dismiss: '見送る',
  emptyTitle: '共有されたダイブはありません',
  emptyHint:
    'バディにタグ付けされたダイブやリゾートが記録したダイブを、ここからワンタップで追加できます。',
};
