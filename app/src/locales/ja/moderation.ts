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
};
