import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '自分のCカードは確認済みにできません。',
    license_changed: 'ゲストがCカードを編集しました。もう一度確認してください。',
    too_many_licenses: 'Cカードは100枚まで登録できます。',
  },
  licenses: {
    title: 'Cカード',
    viewTitle: 'Cカード',
    add: 'Cカードを追加',
    edit: 'Cカードを編集',
    emptyTitle: 'Cカードはまだありません',
    emptyHint: 'Cカードを登録しておけば、圏外でもショップで提示できます。',
    agency: '指導団体',
    level: 'ランク',
    levelExample: '例：アドバンス',
    number: 'カード番号',
    issuedOn: '発行日',
    holder: 'ダイバー',
    photo: 'カードの写真',
    privacy: '予約で共有しない限り、あなただけが見られます。',
    checked: '確認済み',
    checkedBy: '{{date}}に{{resort}}が確認しました。指導団体による認証ではありません。',
    notChecked: 'ダイバー本人の入力です。リゾートによる確認はまだありません。',
    verify: '確認済みにする',
    editClearsCheck: '変更を保存すると、リゾートの確認は取り消されます。',
    deleteTitle: 'このCカードを削除しますか？',
    deleteMessage: '写真も削除され、リゾートからも見えなくなります。',
  },
  courses: {
    title: '講習',
    progress: '講習の進み具合',
    emptyTitle: '受講中の講習はありません',
    emptyHint: 'リゾートで講習を予約し、確定するとここに表示されます。',
    findResort: 'リゾートを探す',
  },
  students: {
    title: '受講生',
    emptyTitle: '受講生はまだいません',
    emptyHint: '講習の予約を確定すると受講生に登録されます。',
  },
  states: {
    enrolled: '受講登録',
    in_progress: '受講中',
    passed: '修了',
  },
};
