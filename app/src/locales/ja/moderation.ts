import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_already_decided: 'ほかのモデレーターがすでに対応しました。',
  },
  report: {
    titles: {
      post: '投稿を報告',
      comment: 'コメントを報告',
      message: 'メッセージを報告',
      member: 'メンバーを報告',
    },
    hint: 'モデレーターが内容を確認します。報告者が相手に知られることはありません。',
    reason: 'どのような問題ですか？',
    note: '詳細（任意）',
    send: '報告する',
    sent: '報告を受け付けました。ありがとうございます。',
  },
  reasons: {
    spam: 'スパム',
    harassment: '嫌がらせ',
    inappropriate: '不適切な内容',
    unsafe_diving: '危険なダイビング',
    wildlife_harm: '海洋生物への加害',
    other: 'その他',
  },
  moderatorsOnly: 'モデレーター専用です',
  moderatorsOnlyHint: '問題のある内容は、メニューから報告してください。',
  tabs: {
    reports: '報告',
    sites: 'ポイント',
    resorts: 'リゾート',
    history: '履歴',
  },
  targets: {
    post: '投稿',
    comment: 'コメント',
    message: 'メッセージ',
    member: 'プロフィール',
    site_proposal: 'ポイントの提案',
    resort_application: 'リゾートの申請',
  },
  cases: {
    open: {
      filter: '未対応',
      emptyTitle: '未対応の報告はありません',
      emptyHint: '新しい報告は古い順にここに表示されます。',
    },
    closed: {
      filter: '対応済み',
      emptyTitle: '対応済みの報告はありません',
      emptyHint: '対応済みの報告は、ここで判断を変更できます。',
    },
    hidden: '非表示',
    reportCount_other: '報告{{count}}件',
    openPost: '投稿を開く',
    openAttachment: '添付{{position}}を開く',
  },
  decisions: {
    hide: '非表示にする',
    keepHidden: '非表示を維持',
    restore: '元に戻す',
    dismiss: '却下',
  },
  decided: {
    hide: '非表示にし、本人に通知しました。',
    restore: '元に戻し、本人に通知しました。',
    dismiss: '報告を却下しました。',
  },
  formerModerator: '元モデレーター',
  credits: {
    hide: '{{name}}さんが非表示',
    auto_hide: '自動で非表示',
    restore: '{{name}}さんが復元',
    dismiss: '{{name}}さんが却下',
    approve: '{{name}}さんが承認',
    reject: '{{name}}さんが不承認',
  },
  history: {
    emptyTitle: '対応履歴はまだありません',
    emptyHint: '誰がいつ対応したかが、すべてここに記録されます。',
  },
};
