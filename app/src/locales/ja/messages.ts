import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '現在、この会話でメッセージを受け取れる人がいません。',
  },
  bookingOn: '{{date}}の予約',
  hiddenMessage: 'モデレーターが非表示にしました',
  composer: {
    label: 'メッセージ',
    addPhoto: '写真を追加',
    removePhoto: '写真を外す',
  },
  list: {
    newMessage: '新しいメッセージ',
    findDiver: 'ダイバーを探す',
    emptyTitle: 'メッセージはまだありません',
    emptyHint: 'バディとダイビングを計画したり、リゾートに予約の相談をしたりできます。',
    chooseThread: '会話を選択してください',
    photo: '写真',
    ownPreview: '自分: {{text}}',
  },
  menu: {
    title: '会話のオプション',
    viewBooking: '予約を見る',
    viewProfile: 'プロフィールを見る',
    reportMessage: 'メッセージを報告',
  },
  thread: {
    emptyTitle: 'あいさつしてみましょう',
    emptyHint: 'ここでのメッセージと写真は、お二人だけに表示されます。',
    emptyBookingHint: 'この会話は、予約したゲストとリゾートのスタッフが閲覧できます。',
    loadEarlier: '以前のメッセージを表示',
    openPhoto: '写真を開く',
    sending: '送信中…',
    notSent: '未送信',
    chooseMessage: '報告するメッセージを選んでください。',
    reportThisMessage: 'このメッセージを報告',
  },
};
