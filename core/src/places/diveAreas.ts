import type { Locale } from '../contract/fields';
import { findNearest, type Position } from './distance';

export interface DiveArea extends Position {
  id: string;
  names: Record<Locale, string>;
}

type AreaRow = [
  id: string,
  lat: number,
  lng: number,
  en: string,
  ko: string,
  ja: string,
  zh: string,
];

const AREA_RADIUS_KM = 100;

const AREA_ROWS: AreaRow[] = [
  ['jeju', 33.38, 126.55, 'Jeju', '제주', '済州島', '济州岛'],
  ['ulleungdo', 37.5, 130.87, 'Ulleungdo', '울릉도', '鬱陵島', '郁陵岛'],
  ['gangwon', 38.0, 128.7, 'Gangwon coast', '강원 동해안', '江原道沿岸', '江原道海岸'],
  ['gyeongbuk', 36.5, 129.44, 'Gyeongbuk coast', '경북 동해안', '慶尚北道沿岸', '庆尚北道海岸'],
  ['busan', 35.1, 129.05, 'Busan', '부산', '釜山', '釜山'],
  ['tongyeong', 34.75, 128.42, 'Tongyeong', '통영', '統営', '统营'],
  ['geomundo', 34.03, 127.31, 'Geomundo', '거문도', '巨文島', '巨文岛'],
  ['okinawa', 26.45, 127.85, 'Okinawa', '오키나와', '沖縄本島', '冲绳本岛'],
  ['izu', 34.85, 138.95, 'Izu', '이즈', '伊豆', '伊豆'],
  ['yaeyama', 24.38, 124.05, 'Yaeyama', '야에야마', '八重山', '八重山'],
  ['miyako', 24.8, 125.28, 'Miyako', '미야코', '宮古島', '宫古岛'],
  ['kerama', 26.2, 127.33, 'Kerama', '케라마', '慶良間', '庆良间'],
  ['yonaguni', 24.45, 122.98, 'Yonaguni', '요나구니', '与那国島', '与那国岛'],
  ['ogasawara', 27.08, 142.2, 'Ogasawara', '오가사와라', '小笠原', '小笠原'],
  ['amami', 28.3, 129.4, 'Amami', '아마미', '奄美', '奄美'],
  ['yakushima', 30.35, 130.53, 'Yakushima', '야쿠시마', '屋久島', '屋久岛'],
  ['kii', 33.5, 135.77, 'Kii Peninsula', '기이반도', '紀伊半島', '纪伊半岛'],
  ['kochi', 32.8, 132.7, 'Kochi', '고치', '高知', '高知'],
  ['hachijo', 33.11, 139.79, 'Hachijojima', '하치조지마', '八丈島', '八丈岛'],
  ['boso', 34.98, 139.87, 'Boso', '보소', '房総', '房总'],
  ['shiretoko', 44.1, 145.1, 'Shiretoko', '시레토코', '知床', '知床'],
  ['kenting', 21.96, 120.78, 'Kenting', '컨딩', '墾丁', '垦丁'],
  ['green-island', 22.66, 121.49, 'Green Island', '뤼다오', '緑島', '绿岛'],
  ['lanyu', 22.05, 121.55, 'Orchid Island', '란위', '蘭嶼', '兰屿'],
  ['xiaoliuqiu', 22.34, 120.37, 'Xiaoliuqiu', '샤오류추', '小琉球', '小琉球'],
  ['penghu', 23.45, 119.6, 'Penghu', '펑후', '澎湖', '澎湖'],
  ['northeast-cape', 25.11, 121.92, 'Northeast Coast', '동베이자오', '東北角', '东北角'],
  ['hainan', 18.35, 109.8, 'Hainan', '하이난', '海南島', '海南'],
  ['qiandao', 29.55, 118.9, 'Qiandao Lake', '첸다오호', '千島湖', '千岛湖'],
  ['dapeng', 22.5, 114.45, 'Mirs Bay', '다펑만', '大鵬湾', '大鹏湾'],
  ['cebu', 10.15, 123.7, 'Cebu', '세부', 'セブ', '宿务'],
  ['bohol', 9.6, 123.8, 'Bohol', '보홀', 'ボホール', '薄荷岛'],
  ['malapascua', 11.33, 124.12, 'Malapascua', '말라파스쿠아', 'マラパスクア', '妈妈拍丝瓜岛'],
  ['dumaguete', 9.2, 123.27, 'Dumaguete', '두마게테', 'ドゥマゲテ', '杜马盖地'],
  ['anilao', 13.72, 120.89, 'Anilao', '아닐라오', 'アニラオ', '阿尼洛'],
  ['puerto-galera', 13.51, 120.97, 'Puerto Galera', '푸에르토 갈레라', 'プエルトガレラ', '海豚湾'],
  ['coron', 12.0, 120.1, 'Coron', '코론', 'コロン', '科隆'],
  ['tubbataha', 8.88, 119.92, 'Tubbataha', '투바타하', 'トゥバタハ', '图巴塔哈'],
  ['boracay', 11.97, 121.92, 'Boracay', '보라카이', 'ボラカイ', '长滩岛'],
  ['bali', -8.4, 115.3, 'Bali', '발리', 'バリ', '巴厘岛'],
  ['komodo', -8.58, 119.55, 'Komodo', '코모도', 'コモド', '科莫多'],
  ['raja-ampat', -0.55, 130.6, 'Raja Ampat', '라자암팟', 'ラジャアンパット', '四王群岛'],
  ['north-sulawesi', 1.55, 124.95, 'North Sulawesi', '북술라웨시', '北スラウェシ', '北苏拉威西'],
  ['gili', -8.35, 116.06, 'Gili Islands', '길리', 'ギリ諸島', '吉利群岛'],
  ['derawan', 2.2, 118.45, 'Derawan', '데라완', 'デラワン', '德拉旺'],
  ['koh-tao', 10.09, 99.83, 'Koh Tao', '꼬따오', 'タオ島', '涛岛'],
  ['similan', 8.85, 97.75, 'Similan and Surin', '시밀란·수린', 'シミラン・スリン', '斯米兰与素林'],
  ['phuket', 7.8, 98.55, 'Phuket', '푸껫', 'プーケット', '普吉岛'],
  ['sipadan', 4.2, 118.63, 'Sipadan', '시파단', 'シパダン', '诗巴丹'],
  ['tioman', 2.8, 104.16, 'Tioman', '티오만', 'ティオマン', '刁曼岛'],
  ['perhentian', 5.9, 102.75, 'Perhentian', '프렌티안', 'プルフンティアン', '停泊岛'],
  ['palau', 7.25, 134.35, 'Palau', '팔라우', 'パラオ', '帕劳'],
  ['saipan', 15.19, 145.75, 'Saipan', '사이판', 'サイパン', '塞班岛'],
  ['guam', 13.44, 144.75, 'Guam', '괌', 'グアム', '关岛'],
  ['chuuk', 7.4, 151.85, 'Chuuk', '추크', 'チューク', '楚克'],
  ['yap', 9.53, 138.12, 'Yap', '야프', 'ヤップ', '雅浦'],
  ['male', 4.2, 73.5, 'Malé Atolls', '말레 환초', 'マーレ環礁', '马累环礁'],
  ['ari', 3.85, 72.83, 'Ari Atoll', '아리 환초', 'アリ環礁', '阿里环礁'],
  ['vaavu', 3.5, 73.5, 'Vaavu Atoll', '바부 환초', 'ヴァーヴ環礁', '瓦夫环礁'],
  ['fuvahmulah', -0.3, 73.43, 'Fuvahmulah', '푸바물라', 'フォームラク', '福阿穆拉库'],
  [
    'sharm',
    27.85,
    34.25,
    'Sharm el-Sheikh',
    '샤름엘셰이크',
    'シャルム・エル・シェイク',
    '沙姆沙伊赫',
  ],
  ['dahab', 28.5, 34.52, 'Dahab', '다합', 'ダハブ', '达哈卜'],
  ['hurghada', 27.3, 33.85, 'Hurghada', '후르가다', 'ハルガダ', '赫尔格达'],
  ['marsa-alam', 25.07, 34.95, 'Marsa Alam', '마르사알람', 'マルサ・アラム', '马萨阿拉姆'],
  ['cairns', -16.6, 146.0, 'Cairns', '케언스', 'ケアンズ', '凯恩斯'],
  ['ribbon-reefs', -14.95, 145.7, 'Ribbon Reefs', '리본 리프', 'リボンリーフ', '丝带礁'],
  ['townsville', -19.15, 147.2, 'Townsville', '타운즈빌', 'タウンズビル', '汤斯维尔'],
  ['ningaloo', -22.1, 113.95, 'Ningaloo', '닝갈루', 'ニンガルー', '宁格罗'],
  ['byron-bay', -28.64, 153.62, 'Byron Bay', '바이런베이', 'バイロンベイ', '拜伦湾'],
  ['taveuni', -16.85, 179.98, 'Taveuni', '타베우니', 'タベウニ', '塔韦乌尼'],
  ['kona', 19.65, -156.0, 'Kona', '코나', 'コナ', '科纳'],
  ['maui', 20.75, -156.4, 'Maui', '마우이', 'マウイ', '茂宜岛'],
  ['cozumel', 20.4, -86.95, 'Cozumel', '코수멜', 'コスメル', '科苏梅尔'],
  ['tulum', 20.25, -87.43, 'Tulum', '툴룸', 'トゥルム', '图卢姆'],
  ['belize', 17.3, -87.75, 'Belize atolls', '벨리즈 환초', 'ベリーズの環礁', '伯利兹环礁'],
  ['cayman', 19.33, -81.25, 'Grand Cayman', '그랜드케이맨', 'グランドケイマン', '大开曼岛'],
  ['bonaire', 12.17, -68.28, 'Bonaire', '보네르', 'ボネール', '博奈尔'],
  [
    'florida-keys',
    24.95,
    -80.6,
    'Florida Keys',
    '플로리다키스',
    'フロリダキーズ',
    '佛罗里达礁岛群',
  ],
  ['galapagos', -0.5, -90.4, 'Galápagos', '갈라파고스', 'ガラパゴス', '加拉帕戈斯'],
  [
    'darwin-wolf',
    1.53,
    -91.9,
    'Darwin and Wolf',
    '다윈·울프',
    'ダーウィン・ウルフ',
    '达尔文岛与沃尔夫岛',
  ],
  ['cocos', 5.53, -87.06, 'Cocos Island', '코코섬', 'ココ島', '科科斯岛'],
  ['socorro', 18.95, -111.4, 'Socorro', '소코로', 'ソコロ', '索科罗'],
  ['la-paz', 24.3, -110.33, 'La Paz', '라파스', 'ラパス', '拉巴斯'],
  ['catalina', 33.39, -118.42, 'Catalina', '카탈리나', 'カタリナ島', '卡特琳娜岛'],
  ['monterey', 36.6, -121.9, 'Monterey', '몬터레이', 'モントレー', '蒙特雷'],
  ['malta', 35.95, 14.38, 'Malta', '몰타', 'マルタ', '马耳他'],
];

/** Well-known diving destinations. Of two overlapping map labels, the earlier one is shown. */
export const DIVE_AREAS: DiveArea[] = AREA_ROWS.map(([id, lat, lng, en, ko, ja, zh]) => ({
  id,
  lat,
  lng,
  names: { en, ko, ja, zh },
}));

const AREAS_BY_ID = new Map(DIVE_AREAS.map((area) => [area.id, area]));

export function getDiveArea(areaId: string | null): DiveArea | undefined {
  return areaId === null ? undefined : AREAS_BY_ID.get(areaId);
}

export function findDiveAreaId(position: Position): string | null {
  return findNearest(DIVE_AREAS, position, AREA_RADIUS_KM)?.id ?? null;
}
