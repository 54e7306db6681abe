import type { marineLife as english } from '../en/marineLife';
import type { Translation } from '../translation';

export const marineLife: Translation<typeof english> = {
  title: '観察記録',
  add: '観察記録を追加',
  edit: '観察記録を編集',
  showMore: 'もっと見る',
  emptyTitle: '何に出会いましたか？',
  emptyHint: '写真を追加して、潜った海域にすむ生き物から選びましょう。',
  chooseTitle: '観察記録を選んでください',
  privateHint: '観察記録はあなただけが見られます。',
  ownLabel: '自分で付けた名前',
  deleteTitle: 'この観察記録を削除しますか？',
  deleteMessage: '写真も削除されます。',
  form: {
    photo: '写真',
    photoRequired: '写真を追加してください。',
    dive: 'ログ',
    linkDive: 'ログを関連付ける',
    site: 'ポイント',
    chooseSite: 'ポイントを選ぶ',
    species: '種類',
    chooseSpecies: '生き物を選ぶ',
    speciesRequired: '生き物を選ぶか、名前を入力してください。',
    date: '日付',
    count: '数',
    countRange: '1〜{{max}}で入力してください。',
  },
  picker: {
    search: '名前または学名',
    rankedByRegion: 'この海域の生き物から順に表示します。写真と見比べてください。',
    chooseSiteHint: 'ポイントを選ぶと、その海域の生き物が先に表示されます。',
    useOwnLabel: '「{{label}}」という名前で記録',
    inRegion: 'この海域',
  },
};
