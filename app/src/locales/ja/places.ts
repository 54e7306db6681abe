import type { places as english } from '../en/places';
import type { Translation } from '../translation';

export const places: Translation<typeof english> = {
  kinds: {
    site: 'ダイビングポイント',
    resort: 'リゾート',
  },
  nameFilter: '名前・エリアで絞り込む',
  viewDetails: '詳細を見る',
  difficulties: {
    easy: '初級',
    moderate: '中級',
    advanced: '上級',
  },
  status: {
    private: '非公開',
    bookable: '予約可',
    directory: '掲載のみ',
  },
  fields: {
    name: '名前',
    position: '位置',
    maxDepthM: '最大水深',
    difficulty: '難易度',
    description: '説明',
  },
  regions: {
    temperate_northern_pacific: '北太平洋温帯域',
    central_indo_pacific: '中央インド太平洋',
    western_indo_pacific: '西インド太平洋',
    eastern_indo_pacific: '東インド太平洋',
    tropical_eastern_pacific: '熱帯東太平洋',
    tropical_atlantic: '熱帯大西洋',
    temperate_northern_atlantic: '北大西洋温帯域',
    temperate_south_america: '南米温帯域',
    temperate_southern_africa: '南部アフリカ温帯域',
    temperate_australasia: 'オーストララシア温帯域',
    arctic: '北極海',
    southern_ocean: '南極海',
  },
  services: {
    boat_dives: 'ボートダイビング',
    shore_dives: 'ビーチダイビング',
    night_dives: 'ナイトダイビング',
    courses: '講習',
    rental: '器材レンタル',
    air_fills: 'エアチャージ',
    nitrox: 'ナイトロックス',
    trimix: 'トライミックス',
    repair: '器材修理',
    camera_room: 'カメラルーム',
    lodging: '宿泊',
    meals: '食事',
    pickup: '送迎',
  },
  location: {
    denied: '位置情報へのアクセスがオフです。許可すると現在地を表示できます。',
    unavailable:
      '現在地を取得できませんでした。位置情報をオンにして、屋外でもう一度お試しください。',
  },
  picker: {
    titles: {
      site: 'ポイントを選ぶ',
      resort: 'リゾートを選ぶ',
      any: 'ポイント・リゾートを選ぶ',
    },
    nearMe: '現在地から近い順',
    emptyTitle: '該当する場所がありません',
    emptyHint: '名前の一部や、別の言語の名前でお試しください。',
  },
  queue: {
    lists: {
      proposals: '提案',
      unverified: '未確認のポイント',
    },
    kinds: {
      new_site: '新しいポイント',
      correction: '修正の提案',
    },
    currentValue: '現在：{{value}}',
    possibleDuplicate: '重複の可能性：{{name}}（{{distance}}先）',
    approve: '承認',
    reject: '却下',
    approved: '提案を承認しました',
    rejected: '提案を却下しました',
    confirmed: 'ポイントを確認済みにしました',
    emptyTitle: '未処理の提案はありません',
    emptyHint: 'メンバーからの新しいポイントや修正がここに表示されます。',
    allVerified: 'すべてのポイントが確認済みです',
  },
  errors: {
    private_site_limit: '非公開ポイントの上限に達しました。不要なものを削除してください。',
    site_is_public: 'このポイントは公開されています。変更するには修正を提案してください。',
    site_proposal_empty: '1か所以上変更してから送信してください。',
    site_proposal_open: 'このポイントへの前回の提案はまだ審査中です。',
    site_proposal_decided: 'この提案はすでに処理されています。',
  },
};
