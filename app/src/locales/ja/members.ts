import type { members as english } from '../en/members';
import type { Translation } from '../translation';

export const members: Translation<typeof english> = {
  errors: {
    target_is_self: '自分のアカウントには実行できません。',
  },
  follow: {
    follow: 'フォロー',
    following: 'フォロー中',
    followMember: '{{name}}さんをフォロー',
    followingMember: '{{name}}さんをフォロー中',
  },
  block: {
    block: 'ブロック',
    unblock: 'ブロック解除',
    unblockMember: '{{name}}さんのブロック解除',
    confirmTitle: '{{name}}さんをブロックしますか？',
    confirmMessage:
      'お互いの投稿、コメント、メッセージが表示されなくなり、フォローも解除されます。相手には通知されません。',
    blocked: '{{name}}さんをブロックしました。',
    unblocked: '{{name}}さんのブロックを解除しました。',
  },
  picker: {
    title: 'ダイバーを選択',
    search: '名前またはユーザーIDで検索',
    emptyTitle: 'ダイバーを探す',
    emptyHint: 'フォロー中のダイバーがここに表示されます。ほかの人は検索してください。',
    noMatchTitle: 'ダイバーが見つかりません',
    noMatchHint: 'つづりを確認するか、ユーザーIDで検索してください。',
  },
};
