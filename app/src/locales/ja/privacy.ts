import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  download: {
    title: 'まずはデータを保存',
    action: 'データをダウンロード',
    hint: 'ログ、投稿、写真、動画を1つのZIPファイルにまとめます',
    exportLog: 'ログを書き出す',
    exportLogHint: '他のログアプリで開ける形式です',
    unsyncedDives_other:
      '未同期のログ{{count}}件はZIPファイルに含まれません。残すにはログを書き出してください。',
  },
  phases: {
    title: '削除の流れ',
    now: {
      title: 'すぐに',
      detail:
        'プロフィールと投稿が非表示になり、今後の予約はキャンセルされ、すべての端末からログアウトします。',
    },
    grace: {
      title: '{{dayCount}}日間',
      detail: 'ログインすればアカウントを残せます。キャンセルされた予約は元に戻りません。',
    },
    purge: {
      title: '{{dayCount}}日後',
      detail:
        'ログ、投稿、メッセージ、ファイル、メンバーシップが完全に消去されます。バディのログとリゾートの記録は、あなたの名前を除いて残ります。',
    },
  },
  handover: {
    title: '{{resortName}}の引き継ぎ',
    explanation:
      'あなたはこのリゾートの唯一の運営者です。後任がいない場合、予約の受付が止まり、今後の予約はキャンセルされます。',
    choose: '後任の運営者を選ぶ',
    confirmMessage:
      '{{displayName}}さん（@{{handle}}）がリゾートを管理し、ゲストの予約を閲覧できるようになります。',
    confirm: '引き継ぐ',
    done: '{{displayName}}さんが運営者になりました。',
  },
  deletion: {
    action: 'アカウントを削除する',
    actionWithoutHandover: '引き継がずに削除する',
    confirmTitle: 'アカウントを削除しますか？',
    confirmMessage:
      'アカウントはすぐに非表示になり、ログインしないまま{{dayCount}}日たつと消去されます。',
    confirm: '削除する',
    requested: 'アカウントは{{dayCount}}日後に消去されます。取り消すにはログインしてください。',
  },
  errors: {
    handover_required: 'あなたはリゾートの唯一の運営者です。先に後任を選んでください。',
  },
};
