import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  errors: {
    handle_taken: 'このユーザーIDはすでに使われています。',
    invalid_credentials: 'メールアドレスまたはパスワードが違います。',
    wrong_password: 'パスワードが違います。',
    email_taken:
      'このアドレスは使用されています。ご自身のものであれば、パスワードかメールのリンクでログインしてください。',
    address_unconfirmed: 'このアドレスは未確認です。',
    address_mismatch: 'ログイン中のアカウントとは別のアカウント宛てのメールです。',
    mail_link_rejected: 'このリンクは期限切れか、使用済みです。',
    mail_code_rejected: 'コードが違うか、期限切れです。確認するか、メールを再送してください。',
  },
  validation: {
    invalid_handle: '半角英小文字・数字・_で3〜20文字にしてください。',
    invalid_email: 'mina@example.com の形式で入力してください。',
    invalid_mail_code: 'メールに記載された数字を入力してください。',
  },
  offline: 'オフラインです。この操作には通信が必要です。',
  fields: {
    email: 'メールアドレス',
    newEmail: '新しいメールアドレス',
    password: 'パスワード',
    currentPassword: '現在のパスワード',
    newPassword: '新しいパスワード',
    passwordHint: '{{min}}文字以上で入力してください。',
    showPassword: 'パスワードを表示',
    hidePassword: 'パスワードを隠す',
    code: '{{length}}桁のコード',
  },
  signIn: {
    title: 'Sumbiへようこそ',
    subtitle: 'ログも投稿も予約もできます。',
    action: 'ログイン',
    or: 'または',
    magicLink: 'メールでリンクを受け取る',
    forgotPassword: 'パスワードをお忘れですか？',
    expired: 'ログアウトされました。この端末のログは残っており、再ログインすると同期されます。',
    deletionCancelled: 'おかえりなさい。アカウントの削除を取り消しました。',
  },
  signUp: {
    title: 'さあ、潜ろう',
    subtitle: '圏外の海でもログを残せます。',
    action: '新規登録',
  },
  signOut: {
    title: 'ログアウトしますか？',
    action: 'ログアウト',
    message: 'ログはアカウントに残り、この端末からは削除されます。',
    unsyncedDives_other:
      '未同期のログが{{count}}件あります。他の人には見えない状態でこの端末に残り、次にここでログインしたときに同期されます。',
    noAddress:
      'アカウントにメールアドレスがないため、再ログインできなくなります。先に設定で追加してください。',
  },
  mail: {
    title: 'メールを送りました',
    sent: '{{email}} にリンクとコードを送りました。リンクを開くか、ここにコードを入力してください。',
    continue: '続ける',
    resend: 'メールを再送する',
    resent: '再送しました。最新のメールをお使いください。',
  },
  link: {
    title: 'あと少しです',
    failed: 'リンクを開けませんでした',
    requestAnother: '新しいリンクを受け取る',
    switchAccount: 'アカウントを切り替える',
  },
  handoff: {
    title: 'アプリで続ける',
    subtitle: 'Sumbiアプリで受け取るリンクです。',
    openApp: 'Sumbiアプリを開く',
    stay: 'このブラウザで続ける',
  },
  claim: {
    title: 'あなたのアカウントですか？',
    explanation:
      'このアドレスで作成されたアカウントがありますが、アドレスは未確認です。ご自身のものであれば、パスワードを入力してください。',
    confirm: '確認してログイン',
    takeHint:
      '心当たりがない、またはパスワードが分からない場合は、このアドレスで新しいアカウントを作成できます。',
    take: '新しいアカウントで始める',
    takeTitle: '新しいアカウントで始めますか？',
    takeMessage:
      '新しいアカウントは空の状態で始まります。元のアカウントのログと投稿は残りますが、このアドレスは使えなくなります。',
  },
  reset: {
    title: 'パスワードの再設定',
    sent: '{{email}} のアカウントがあれば、リンクとコードを送りました。リンクを開くか、ここにコードを入力してください。',
  },
  setup: {
    title: 'プロフィールの設定',
    subtitle: 'バディがあなたを見つける目印です。',
    displayName: '表示名',
    handle: 'ユーザーID',
    certLevel: '認定ランク',
    action: 'はじめる',
    confirmationSent: '{{email}} に確認メールを送りました。あとで開いても大丈夫です。',
  },
  password: {
    title: 'パスワード',
    change: 'パスワードの変更',
    set: 'パスワードの設定',
    changeHint: '他の端末からはログアウトされます。',
    setHint:
      '現在はメールのリンクでログインしています。パスワードを追加するには、まずコードを受け取ってください。',
    sendCode: 'メールでコードを受け取る',
    save: 'パスワードを保存',
    saved: 'パスワードを保存しました。',
  },
  email: {
    title: 'メールアドレス',
    confirmed: '確認済み',
    unconfirmed: '未確認',
    unconfirmedHint: 'パスワードを忘れてもログインできるよう、アドレスを確認してください。',
    confirm: '確認する',
    send: '確認メールを送る',
    enterCode: 'コードを入力する',
    confirmedToast: 'メールアドレスを確認しました。',
    missingTitle: 'メールアドレスを追加してください',
    missing:
      '登録時のアドレスは、その持ち主が使うことになりました。データは残っていますが、再ログインには別のアドレスが必要です。',
    add: 'アドレスを追加',
    later: 'あとで',
    change: 'アドレスを変更',
    needsPassword: 'アドレスを変更するには、先にパスワードを設定してください。',
  },
};
