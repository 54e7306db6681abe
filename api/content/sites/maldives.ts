import type { StarterSiteGroup } from './starterSite';

export const MALDIVES_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Indian/Maldives',
    region: 'western_indo_pacific',
    sites: [
      {
        slug: 'maaya-thila',
        facts: { lat: 4.091, lng: 72.861, maxDepthM: 30, difficulty: 'moderate' },
        names: { en: 'Maaya Thila', ko: '마야 틸라', ja: 'マーヤティラ', zh: '玛雅暗礁' },
        descriptions: {
          en: 'A small pinnacle in North Ari, famous for night dives with hunting whitetips.',
          ko: '북아리 환초의 작은 봉우리로, 화이트팁 상어가 사냥하는 야간 다이빙으로 유명해요.',
          ja: '北アリ環礁の小さな根で、ネムリブカが狩りをするナイトダイビングで有名です。',
          zh: '北阿里环礁的小暗礁，以夜潜观看白顶礁鲨捕食闻名。',
        },
      },
      {
        slug: 'fish-head',
        facts: { lat: 3.937, lng: 72.914, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Fish Head', ko: '피시 헤드', ja: 'フィッシュヘッド', zh: '鱼头礁' },
        descriptions: {
          en: 'A protected pinnacle with overhangs, grey reef sharks and bluestripe snappers.',
          ko: '오버행이 있는 보호구역 봉우리로, 그레이 리프 상어와 스내퍼 떼가 있어요.',
          ja: 'オーバーハングのある保護区の根で、サメやヨスジフエダイが群れます。',
          zh: '受保护的暗礁，有悬岩、灰礁鲨和四带笛鲷群。',
        },
      },
      {
        slug: 'kuda-rah-thila',
        facts: { lat: 3.559, lng: 72.922, maxDepthM: 30, difficulty: 'moderate' },
        names: { en: 'Kuda Rah Thila', ko: '쿠다라 틸라', ja: 'クダラティラ', zh: '库达拉暗礁' },
        descriptions: {
          en: 'Thousands of yellow snappers fill the gaps of this pinnacle in South Ari.',
          ko: '남아리 환초의 봉우리 틈을 노란 스내퍼 수천 마리가 채워요.',
          ja: '南アリ環礁の根の谷間を、無数のヨスジフエダイが埋め尽くします。',
          zh: '南阿里环礁的暗礁，数千条黄色笛鲷挤满礁隙。',
        },
      },
      {
        slug: 'rangali-madivaru',
        facts: { lat: 3.59, lng: 72.719, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Rangali Madivaru',
          ko: '랑갈리 마디바루',
          ja: 'ランガリ マディヴァル',
          zh: '伦格里蝠鲼点',
        },
        descriptions: {
          en: 'A channel reef where mantas gather in the north-east monsoon.',
          ko: '북동 계절풍 시기에 만타가 모이는 수로의 리프예요.',
          ja: '北東モンスーンの時期にマンタが集まる水路のリーフです。',
          zh: '东北季风期间蝠鲼聚集的水道礁。',
        },
      },
      {
        slug: 'banana-reef',
        facts: { lat: 4.239, lng: 73.532, maxDepthM: 30, difficulty: 'moderate' },
        names: { en: 'Banana Reef', ko: '바나나 리프', ja: 'バナナリーフ', zh: '香蕉礁' },
        descriptions: {
          en: 'One of the first sites dived in the Maldives, with caves and schooling bannerfish.',
          ko: '몰디브에서 가장 먼저 개척된 포인트 중 하나로, 동굴과 두동가리돔 떼가 있어요.',
          ja: 'モルディブで最初期に開拓されたポイントで、洞窟とムレハタタテダイの群れが見どころです。',
          zh: '马尔代夫最早开发的潜点之一，有洞穴和成群的马夫鱼。',
        },
      },
      {
        slug: 'kandooma-thila',
        facts: { lat: 3.905, lng: 73.479, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Kandooma Thila',
          ko: '칸두마 틸라',
          ja: 'カンドゥーマティラ',
          zh: '康杜玛暗礁',
        },
        descriptions: {
          en: 'A teardrop-shaped reef in a fast channel, with sharks and eagle rays.',
          ko: '물살 빠른 수로의 물방울 모양 리프로, 상어와 매가오리가 다녀요.',
          ja: '流れの速い水路にある涙形の根で、サメやマダラトビエイが見られます。',
          zh: '急流水道中的水滴形暗礁，有鲨鱼和鹰鳐。',
        },
      },
      {
        slug: 'fotteyo-kandu',
        facts: { lat: 3.488, lng: 73.699, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Fotteyo Kandu',
          ko: '포테요 칸두',
          ja: 'フォッテヨカンドゥ',
          zh: '福特约水道',
        },
        descriptions: {
          en: 'A channel in Vaavu whose overhangs are lined with yellow soft coral.',
          ko: '오버행마다 노란 연산호가 가득한 바부 환초의 수로예요.',
          ja: 'オーバーハングを黄色いソフトコーラルが彩るヴァーヴ環礁の水路です。',
          zh: '瓦夫环礁的水道，悬岩下长满黄色软珊瑚。',
        },
      },
      {
        slug: 'alimatha-jetty',
        facts: { lat: 3.592, lng: 73.498, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Alimatha Jetty',
          ko: '알리마타 제티',
          ja: 'アリマタジェッティ',
          zh: '阿里玛莎码头',
        },
        descriptions: {
          en: 'Dozens of nurse sharks and stingrays gather here after sunset.',
          ko: '해가 지면 너스 상어와 가오리 수십 마리가 모여요.',
          ja: '日没後、数十匹のオオテンジクザメとエイが集まります。',
          zh: '日落后，数十条护士鲨和魟鱼在此聚集。',
        },
      },
      {
        slug: 'tiger-zoo',
        facts: { lat: -0.31, lng: 73.442, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Fuvahmulah Tiger Harbour',
          ko: '푸바물라 타이거 하버',
          ja: 'フォームラク タイガーハーバー',
          zh: '福阿穆拉库虎鲨港',
        },
        descriptions: {
          en: 'Tiger sharks patrol a shallow ledge at the harbour mouth all year.',
          ko: '항구 입구의 얕은 턱을 뱀상어가 일 년 내내 돌아다녀요.',
          ja: '港の入口の浅い棚を、一年中イタチザメが回遊します。',
          zh: '虎鲨全年在港口外的浅台巡游。',
        },
      },
    ],
  },
];
