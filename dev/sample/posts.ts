import type { PostType } from '@sumbi/core/posts/post';
import type { SubjectName } from './illustration/subjects';
import type { SampleHandle } from './members';
import type { SAMPLE_RESORT_IDS } from './places';

type SampleComment = [author: SampleHandle, text: string];

export interface SamplePost {
  author: SampleHandle;
  type: PostType;
  text: string;
  siteSlug?: string;
  resort?: keyof typeof SAMPLE_RESORT_IDS;
  rating?: number;
  subjects?: SubjectName[];
  aspect?: number;
  dive?: { maxDepthM: number; bottomMin: number; waterTempC: number; visibilityM?: number };
  hasProfile?: boolean;
  /** Each thread is a comment followed by its replies. */
  threads?: SampleComment[][];
}

/** Newest first. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'marco',
    type: 'photo',
    siteSlug: 'moalboal',
    subjects: ['turtle', 'school', 'angelfish'],
    aspect: 8 / 7,
    text: 'She joined us for the whole safety stop, right after the sardines. #turtle #moalboal',
    dive: { maxDepthM: 18.4, bottomMin: 56, waterTempC: 28, visibilityM: 25 },
    threads: [
      [['umi', 'きれいなアオウミガメですね！']],
      [
        ['seoyeon', '오픈워터도 갈 수 있는 포인트인가요?'],
        ['haneul', '네! 해변에서 바로 들어가고 얕아서 괜찮아요.'],
      ],
      [
        ['diver', 'Booked for February. Is she usually on the same ledge?'],
        ['marco', 'Most mornings, at about 6 m. Bring the wide lens, @diver!'],
      ],
    ],
  },
  {
    author: 'haneul',
    type: 'photo',
    siteSlug: 'munseom',
    subjects: ['octopus', 'coral'],
    text: '문섬에서 문어를 봤어요! 연산호 사이에 숨어 있는 걸 @doyun 님이 찾아 줬어요. #제주 #문섬',
    dive: { maxDepthM: 24.1, bottomMin: 42, waterTempC: 17 },
    threads: [
      [['freya', 'Look at those arms. I would have stayed until 50 bar.']],
      [['doyun', '다음엔 범섬도 같이 가요.']],
    ],
  },
  {
    author: 'diver',
    type: 'story',
    siteSlug: 'monad-shoal',
    text: 'The alarm went at 4:15, and we rolled in while the sky was still grey. For twenty minutes there was only blue, and I had started counting my breaths.\n\nThen @marco tapped his tank. A thresher came up the slope, turned once with that impossible tail, and was gone. Nobody said a word until the boat was halfway home. #thresher',
    dive: { maxDepthM: 27.6, bottomMin: 44, waterTempC: 27 },
    hasProfile: true,
    threads: [[['xiaoyu', '太羡慕了，明年一定要去！']]],
  },
  {
    author: 'umi',
    type: 'photo',
    siteSlug: 'manta-scramble',
    subjects: ['manta'],
    aspect: 4 / 5,
    text: '石垣島へ遠征。根の上でマンタが3枚、ずっとホバリングしていました。 #マンタ #沖縄',
    dive: { maxDepthM: 15.2, bottomMin: 51, waterTempC: 25, visibilityM: 30 },
    threads: [
      [
        ['kenta', '3枚はすごい！流れはありましたか？'],
        ['umi', 'ほとんどなかったです。'],
      ],
    ],
  },
  {
    author: 'xiaoyu',
    type: 'review',
    siteSlug: 'barracuda-point',
    rating: 5,
    subjects: ['school'],
    text: '海狼风暴名不虚传，今天还看到海龟了。水流比较急，跟紧潜导，别被带到深处。 #诗巴丹',
  },
  {
    author: 'freya',
    type: 'review',
    resort: 'jeju',
    rating: 5,
    text: 'Small groups, a careful briefing and hot tea between dives. Joon moved our second dive to the sheltered side when the swell picked up.',
    threads: [[['operator', 'Thank you, Freya. Come back in autumn for the clearest water.']]],
  },
  {
    author: 'diver',
    type: 'photo',
    siteSlug: 'seopseom',
    subjects: ['jellyfish'],
    text: 'First night dive of the year. Torches off for a minute, and the water lit up. #nightdive #제주',
    dive: { maxDepthM: 12.8, bottomMin: 47, waterTempC: 16 },
  },
  {
    author: 'kenta',
    type: 'photo',
    siteSlug: 'osezaki',
    subjects: ['seahorse', 'shrimp'],
    aspect: 4 / 5,
    text: '湾内でタツノオトシゴを発見。冬の大瀬崎は透明度が最高です。 #マクロ #伊豆',
  },
  {
    author: 'moderator',
    type: 'review',
    siteSlug: 'thistlegorm',
    rating: 5,
    subjects: ['wreck'],
    aspect: 4 / 3,
    text: 'Plan two dives: one around the outside, one through the holds with a guide. Use the line, as the current can be strong. #wreck',
    threads: [[['haoran', '货舱里的摩托车太震撼了。']]],
  },
  {
    author: 'seoyeon',
    type: 'story',
    text: '열두 번째 로그에서 처음으로 안전정지 3분 동안 줄을 잡지 않았어요. 웨이트를 2kg 줄이고 숨을 길게 내쉬었더니 몸이 가만히 떠 있더라고요. 이 맛에 다이빙하나 봐요. #중성부력',
    threads: [[['operator', '축하해요! 이제 사진도 찍을 수 있겠네요.']]],
  },
  {
    author: 'diver',
    type: 'review',
    siteSlug: 'munseom',
    rating: 5,
    subjects: ['coral'],
    text: 'The soft coral wall starts at 15 m and keeps going. Go at slack tide and take a torch for the colours. #softcoral #문섬',
  },
  {
    author: 'doyun',
    type: 'review',
    siteSlug: 'munseom',
    rating: 4,
    text: '연산호는 언제 봐도 최고예요. 주말에는 사람이 많으니 첫 배를 추천합니다.',
  },
  {
    author: 'haoran',
    type: 'photo',
    siteSlug: 'liberty-wreck',
    subjects: ['wreck'],
    aspect: 4 / 3,
    text: '清晨六点下水，整艘沉船只有我们两个人。 #沉船 #wreck',
    dive: { maxDepthM: 28.3, bottomMin: 49, waterTempC: 28 },
  },
  {
    author: 'kenta',
    type: 'review',
    resort: 'kerama',
    rating: 5,
    text: '@umi さんのガイドでウミガメを見た！少人数で、ゆっくり撮影できました。 #沖縄',
  },
  {
    author: 'haneul',
    type: 'review',
    resort: 'jeju',
    rating: 4,
    text: '렌탈 장비가 깨끗하고 브리핑이 꼼꼼해요. 샤워실은 조금 좁아요.',
  },
  {
    author: 'diver',
    type: 'photo',
    siteSlug: 'beomseom',
    subjects: ['dolphin'],
    text: 'An escort on the way back to the harbour. #제주',
  },
];
