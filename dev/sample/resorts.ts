import type { Locale } from '@sumbi/core/contract/fields';
import type { Resort } from '@sumbi/core/places/resort';
import type { SampleHandle } from './members';
import { SAMPLE_RESORT_IDS } from './places';

type ContactFields = Pick<Resort, 'phone' | 'contactEmail' | 'website' | 'dailyCapacity'>;

export interface SampleResort
  extends
    Pick<Resort, 'id' | 'lat' | 'lng' | 'timeZone' | 'description' | 'services' | 'languages'>,
    Partial<ContactFields> {
  names: Record<Locale, string>;
  operator: SampleHandle | null;
  photoCount: number;
  currency: string;
  courses: [name: string, agency: string, priceMinor: number][];
}

export const SAMPLE_RESORTS: SampleResort[] = [
  {
    id: SAMPLE_RESORT_IDS.jeju,
    operator: 'operator',
    photoCount: 3,
    names: {
      en: 'Tangerine Tide Divers',
      ko: '귤빛바다 다이버스',
      ja: 'タンジェリンタイド・ダイバーズ',
      zh: '橘潮潜水中心',
    },
    lat: 33.2398,
    lng: 126.5622,
    timeZone: 'Asia/Seoul',
    description:
      'A family-run dive house on Seogwipo harbour. Our boat leaves for Munseom and Beomseom at 8:30 and 13:00, with at most four divers to a guide. Hot showers and noodles are waiting when you get back.',
    services: [
      'boat_dives',
      'night_dives',
      'courses',
      'rental',
      'nitrox',
      'camera_room',
      'lodging',
      'pickup',
    ],
    languages: ['ko', 'en', 'ja'],
    phone: '+82 64 000 0100',
    contactEmail: 'hello@tangerine-tide.example',
    website: 'https://tangerine-tide.example',
    dailyCapacity: 30,
    currency: 'KRW',
    courses: [
      ['Open Water Diver', 'PADI', 550_000],
      ['Advanced Open Water', 'PADI', 480_000],
      ['Enriched Air Nitrox', 'PADI', 220_000],
      ['Rescue Diver', 'PADI', 600_000],
    ],
  },
  {
    id: SAMPLE_RESORT_IDS.kerama,
    operator: 'umi',
    photoCount: 1,
    names: {
      en: 'Slow Turtle Dive House',
      ko: '느린거북 다이브 하우스',
      ja: 'のんびりカメ・ダイブハウス',
      zh: '慢海龟潜水屋',
    },
    lat: 26.2281,
    lng: 127.3031,
    timeZone: 'Asia/Tokyo',
    description: '座間味港から徒歩3分。少人数でウミガメとサンゴの海をゆっくりご案内します。',
    services: ['boat_dives', 'courses', 'rental', 'lodging', 'meals'],
    languages: ['ja', 'en'],
    contactEmail: 'info@slow-turtle.example',
    dailyCapacity: 12,
    currency: 'JPY',
    courses: [
      ['オープンウォーター', 'SSI', 68_000],
      ['水中写真スペシャルティ', 'SSI', 29_000],
    ],
  },
  {
    id: SAMPLE_RESORT_IDS.moalboal,
    operator: 'marco',
    photoCount: 1,
    names: {
      en: 'Silver Swirl Dive Lodge',
      ko: '실버 스월 다이브 로지',
      ja: 'シルバースワール・ダイブロッジ',
      zh: '银旋潜水度假村',
    },
    lat: 9.9512,
    lng: 123.3674,
    timeZone: 'Asia/Manila',
    description:
      'Eight rooms on the water at Panagsama. The sardines are our house reef, and the boat goes to Pescador every morning.',
    services: [
      'boat_dives',
      'shore_dives',
      'night_dives',
      'courses',
      'rental',
      'nitrox',
      'lodging',
      'meals',
      'pickup',
    ],
    languages: ['en', 'tl', 'ko', 'zh'],
    website: 'https://silver-swirl.example',
    dailyCapacity: 24,
    currency: 'PHP',
    courses: [
      ['Open Water Diver', 'PADI', 2_150_000],
      ['Deep Diver', 'PADI', 1_300_000],
    ],
  },
  {
    id: SAMPLE_RESORT_IDS.goseong,
    operator: 'doyun',
    photoCount: 0,
    names: {
      en: 'Cold Anemone Dive Base',
      ko: '찬물말미잘 다이브 베이스',
      ja: 'コールドアネモネ・ダイブベース',
      zh: '冷海葵潜水基地',
    },
    lat: 38.3004,
    lng: 128.5482,
    timeZone: 'Asia/Seoul',
    description:
      '드라이슈트 다이버를 위한 동해 베이스예요. 리프트가 달린 보트로 하루 네 번 출항해요.',
    services: ['boat_dives', 'courses', 'air_fills', 'nitrox', 'trimix', 'repair'],
    languages: ['ko'],
    phone: '+82 33 000 0200',
    currency: 'KRW',
    courses: [['드라이슈트 스페셜티', 'SDI', 300_000]],
  },
  {
    id: SAMPLE_RESORT_IDS.bomok,
    operator: null,
    photoCount: 0,
    names: {
      en: 'Basalt Bubble Scuba',
      ko: '현무암버블 스쿠버',
      ja: 'バサルトバブル・スクーバ',
      zh: '玄武岩泡泡潜水',
    },
    lat: 33.2412,
    lng: 126.6047,
    timeZone: 'Asia/Seoul',
    description: '',
    services: ['rental', 'air_fills'],
    languages: [],
    currency: 'KRW',
    courses: [],
  },
];
