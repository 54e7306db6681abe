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
    listTitle: 'ブロック中のメンバー',
    emptyTitle: 'ブロック中のメンバーはいません',
    emptyHint: 'プロフィール、投稿、会話からブロックできます。',
    profileTitle: '{{name}}さんをブロック中です',
    profileHint: 'ブロックを解除すると、投稿やメッセージが再び表示されます。',
  },
  picker: {
    title: 'ダイバーを選択',
    search: '名前またはユーザーIDで検索',
    emptyTitle: 'ダイバーを探す',
    emptyHint: 'フォロー中のダイバーがここに表示されます。ほかの人は検索してください。',
    noMatchTitle: 'ダイバーが見つかりません',
    noMatchHint: 'つづりを確認するか、ユーザーIDで検索してください。',
  },
  profile: {
    message: 'メッセージ',
    followsYou: 'フォローされています',
    membershipBadge: 'サポーター',
    media: '写真・動画',
    posts: '投稿',
    noMedia: '写真や動画はまだありません',
    noPosts: '投稿はまだありません',
    firstPostHint: '海の中で見たものを、ほかのダイバーに見せましょう。',
    writePost: '投稿する',
    options: 'プロフィールのオプション',
  },
  shortcuts: {
    saved: '保存済み',
    stamps: 'スタンプ',
    training: 'Cカード',
    membership: '会員・寄付',
  },
  guest: {
    title: 'プロフィールを作りましょう',
    hint: 'ログインすると、ログの記録、写真の共有、フォロー、リゾートの予約ができます。',
    settings: '言語とテーマ',
  },
  followLists: {
    followers: {
      title: 'フォロワー',
      emptyTitle: 'フォロワーはまだいません',
    },
    following: {
      title: 'フォロー中',
      emptyTitle: 'まだ誰もフォローしていません',
    },
    emptyHint: 'フィードや検索でほかのダイバーを見つけられます。',
  },
  edit: {
    title: 'プロフィールを編集',
    photo: 'プロフィール写真',
    bio: '自己紹介',
    bioPlaceholder: 'よく潜る海や好きな生き物',
    saved: 'プロフィールを保存しました。',
  },
};
