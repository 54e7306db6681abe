import type { payments as english } from '../en/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof english> = {
  status: {
    none: 'サポーターになる',
    active: 'サポーターとして参加中',
    lapsed: 'メンバーシップは終了しました',
    invitation: '会費がSumbiの運営を支えます。',
    activeUntil: '{{date}}まで有効です。ありがとうございます。',
    endedOn: '{{date}}に終了しました。アップロード済みのファイルは残ります。',
  },
  benefits: {
    badge: 'サポーターバッジ',
    badgeHint: 'プロフィールに表示されます',
    quota: '写真・動画の容量 {{member}} GB',
    quotaHint: '通常は {{standard}} GB です',
    alwaysFree: 'ログ、書き出し、Cカード、安全ガイドはどなたでも無料です。',
  },
  plans: {
    title: 'プラン',
    yearly: '1年',
    monthly: '1か月',
    duration: '{{dayCount}}日間',
    terms: 'お支払いは1回のみで、自動更新はありません。再購入すると残りの期間に加算されます。',
    join: 'メンバーシップに加入',
    extend: 'メンバーシップを延長',
    restore: '購入を復元',
  },
  donate: {
    title: '寄付する',
    explanation: 'Sumbiの運営費への1回限りの寄付です。メンバーシップは含まれません。',
    suggested: 'おすすめの金額',
    amount: '金額',
    invalidAmount: '正しい金額を入力してください。',
    action: '{{amount}}を寄付する',
  },
  history: {
    title: '支払い履歴',
    empty: 'メンバーシップと寄付の履歴がここに表示されます。',
    yearly: 'メンバーシップ 1年',
    monthly: 'メンバーシップ 1か月',
    donation: '寄付',
    showEarlier: '以前の履歴を表示',
  },
  states: {
    pending: '確認中',
    paid: '支払い済み',
    failed: '失敗',
    refunded: '返金済み',
  },
  results: {
    joined: 'メンバーシップが有効になりました。ありがとうございます！',
    donated: 'ご寄付ありがとうございます！',
    pending: 'お支払いを確認しています。再度のお支払いは不要です。',
    failed: 'お支払いを完了できませんでした。変更はありません。',
    restored: '購入を復元しました。',
    nothingToRestore: 'このアカウントで復元できる購入はありません。',
  },
  storeError: 'ストアに接続できませんでした。',
  errors: {
    purchases_unavailable: 'このバージョンのSumbiでは購入できません。',
    receipt_taken: 'この購入は別のアカウントのものです。',
    receipt_invalid: 'ストアでこの購入を確認できませんでした。',
    donation_too_small: '寄付の最低額を下回っています。',
  },
};
