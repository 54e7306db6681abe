import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {
  guestHint: 'ログは圏外でも記録でき、どの端末からでも見られます。',
  errors: {
    dive_conflict: 'このログは別の端末で変更されています。',
  },
  validation: {
    gas_over_100_percent: 'O₂とHeの合計は100%以下にしてください。',
  },
  untitledDive: 'ダイビング',
  diveCount_other: '{{count}}本',
  syncStates: {
    synced: '同期済み',
    local: '端末のみ',
    conflict: '競合',
    refused: '要修正',
  },
  actions: {
    addDive: 'ログを追加',
    import: 'ログを取り込む',
  },
  empty: {
    title: '最初のログをつけましょう',
    hint: '水深と時間だけで記録できます。圏外でも使えます。',
  },
  summary: {
    dives: '本数',
    totalTime: '総潜水時間',
    deepest: '最大水深',
    includesEarlier_other: '本数には以前の{{count}}本を含みます。',
    chartLabel_other: '直近{{count}}本の水深グラフ、最大{{depth}}',
  },
  search: {
    label: 'ログを検索',
    emptyTitle: '該当するログがありません',
  },
  picker: {
    title: 'ログを選ぶ',
    emptyTitle: 'まだログがありません',
  },
};
