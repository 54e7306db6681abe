import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  guestHint: 'ログインすると、設定がすべての端末に反映されます。',
  editProfile: 'プロフィールを編集',
  privacy: 'プライバシー',
  blockedMembers: 'ブロック中のメンバー',
  deleteAccount: 'アカウントの削除',
  display: {
    title: '表示',
    language: '言語',
    theme: 'テーマ',
    units: '単位',
  },
  themes: {
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
  },
  units: {
    metric: 'メートル (m, °C)',
    imperial: 'フィート (ft, °F)',
  },
  menu: {
    title: '下部メニュー',
    hint: '機能を{{min}}〜{{max}}個選び、ドラッグで並べ替えます。先頭がホームになり、マイページは常に最後です。',
    full: 'メニューがいっぱいです。追加するには、どれかをオフにしてください。',
    addMore_other: 'あと{{count}}個オンにすると、このメニューが適用されます。',
    moveUp: '{{label}}を上へ移動',
    moveDown: '{{label}}を下へ移動',
  },
  notifications: {
    likes: 'いいね',
    comments: 'コメントとメンション',
    follows: '新しいフォロワー',
    messages: 'メッセージ',
    bookings: '予約と講習',
    dives: '共有されたダイブ',
  },
  credits: {
    title: 'クレジットとライセンス',
    contentTitle: '初期コンテンツ',
    content:
      '初期のガイド、生物リスト、ポイントの説明、翻訳は言語モデルが作成したもので、ダイビングの専門家による確認は受けていません。講習、ブリーフィング、医師の助言の代わりにはなりません。',
    sourcesTitle: '地図・フォント・アイコン',
    openStreetMap: '地図データ © OpenStreetMap contributors、Open Database License',
    naturalEarth: '海岸線と国境、パブリックドメイン',
    pretendard: 'フォント © Kil Hyung-jin、SIL Open Font License 1.1',
    icons: 'アイコン：Pictogrammers、Apache License 2.0',
    librariesTitle: 'オープンソースライブラリ',
    tagline: 'ログも、バディも、次のダイビング旅行も。',
  },
};
