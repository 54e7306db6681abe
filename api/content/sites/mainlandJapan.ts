import type { StarterSiteGroup } from './starterSite';

export const MAINLAND_JAPAN_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Tokyo',
    region: 'temperate_northern_pacific',
    sites: [
      {
        slug: 'osezaki',
        facts: { lat: 35.027, lng: 138.788, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Osezaki', ko: '오세자키', ja: '大瀬崎', zh: '大濑崎' },
        descriptions: {
          en: 'A sheltered bay facing Mount Fuji, dived all year for training and macro life. Deep-sea animals appear in winter.',
          ko: '후지산이 보이는 잔잔한 만이에요. 연중 교육과 마크로 촬영을 하고 겨울에는 심해 생물도 나타나요.',
          ja: '富士山を望む穏やかな湾で、一年中講習やマクロ撮影でにぎわいます。冬は深海生物も現れます。',
          zh: '面朝富士山的平静海湾，全年适合训练和微距，冬季偶有深海生物。',
        },
      },
      {
        slug: 'izu-oceanic-park',
        facts: { lat: 34.885, lng: 139.135, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Izu Oceanic Park',
          ko: '이즈 해양공원',
          ja: '伊豆海洋公園',
          zh: '伊豆海洋公园',
        },
        descriptions: {
          en: 'A classic shore dive on the lava coast of Jogasaki, with rocky ridges and clouds of anthias.',
          ko: '조가사키 용암 해안의 유서 깊은 비치 포인트예요. 바위 능선에 금강바리가 무리 지어요.',
          ja: '城ヶ崎の溶岩海岸にある歴史あるビーチポイントで、根にハナダイが群れます。',
          zh: '城崎熔岩海岸的经典岸潜点，礁脊上花鮨成群。',
        },
      },
      {
        slug: 'futo',
        facts: { lat: 34.907, lng: 139.135, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Futo', ko: '후토', ja: '富戸', zh: '富户' },
        descriptions: {
          en: 'An easy ramp entry to boulders and sand, where bigfin reef squid spawn in early summer.',
          ko: '경사로로 쉽게 입수해요. 바위와 모래밭이 있고 초여름에 흰오징어가 산란해요.',
          ja: 'スロープから楽に入れ、ゴロタと砂地が広がります。初夏はアオリイカが産卵します。',
          zh: '沿坡道轻松入水，有巨石和沙地，初夏可见莱氏拟乌贼产卵。',
        },
      },
      {
        slug: 'mikomoto',
        facts: { lat: 34.574, lng: 138.942, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Mikomoto', ko: '미코모토', ja: '神子元島', zh: '神子元岛' },
        descriptions: {
          en: 'Drift diving in strong current off southern Izu, with schools of scalloped hammerheads in summer.',
          ko: '이즈 남쪽의 강한 조류 속 드리프트 포인트예요. 여름에 귀상어 떼가 나타나요.',
          ja: '南伊豆沖の強い流れでのドリフトダイビングです。夏はハンマーヘッドの群れが現れます。',
          zh: '南伊豆外海的强流放流潜点，夏季有成群的锤头鲨。',
        },
      },
      {
        slug: 'kumomi',
        facts: { lat: 34.724, lng: 138.738, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Kumomi', ko: '구모미', ja: '雲見', zh: '云见' },
        descriptions: {
          en: 'A maze of tunnels and arches under Ushitsuki Rock, minutes from the harbour.',
          ko: '항구에서 몇 분 거리인 우시쓰키 바위 아래에 터널과 아치가 미로처럼 이어져요.',
          ja: '港から数分の牛着岩の下に、トンネルとアーチが迷路のように続きます。',
          zh: '离港口几分钟的牛着岩下，隧道和拱门如迷宫般相连。',
        },
      },
      {
        slug: 'atami-wreck',
        facts: { lat: 35.087, lng: 139.084, maxDepthM: 35, difficulty: 'advanced' },
        names: { en: 'Atami Wreck', ko: '아타미 침선', ja: '熱海 沈船', zh: '热海沉船' },
        descriptions: {
          en: 'An 81 m gravel carrier in two parts, covered in soft coral and anthias.',
          ko: '두 동강 난 81m 길이의 운반선이에요. 연산호와 꽃돔이 뒤덮고 있어요.',
          ja: '二つに折れた全長81mの砂利運搬船で、ソフトコーラルとサクラダイに覆われています。',
          zh: '断成两截的 81 米运砂船，布满软珊瑚和花鮨。',
        },
      },
      {
        slug: 'koganezaki',
        facts: { lat: 34.84, lng: 138.763, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Koganezaki', ko: '고가네자키', ja: '黄金崎', zh: '黄金崎' },
        descriptions: {
          en: 'A calm beach in western Izu known for gobies and frogfish.',
          ko: '망둑어와 씬벵이로 유명한 이즈 서쪽의 잔잔한 비치예요.',
          ja: 'ネジリンボウやカエルアンコウで知られる西伊豆の穏やかなビーチです。',
          zh: '西伊豆的平静海滩，以虾虎鱼和躄鱼闻名。',
        },
      },
      {
        slug: 'tago-okine',
        facts: { lat: 34.795, lng: 138.744, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Tago Okine', ko: '다고 오키네', ja: '田子 沖根', zh: '田子冲根' },
        descriptions: {
          en: 'An offshore reef in western Izu with soft coral and schooling grunts.',
          ko: '이즈 서쪽의 외해 암초로, 연산호와 벤자리 떼가 있어요.',
          ja: '西伊豆の沖の根で、ソフトコーラルとイサキの群れが見られます。',
          zh: '西伊豆的外海礁石，有软珊瑚和成群的三线矶鲈。',
        },
      },
      {
        slug: 'ito-shark-scramble',
        facts: { lat: 34.948, lng: 139.768, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Ito Shark Scramble',
          ko: '이토 샤크 스크램블',
          ja: '伊戸 シャークスクランブル',
          zh: '伊户鲨鱼城',
        },
        descriptions: {
          en: 'Hundreds of banded houndsharks and stingrays gather at a feeding spot off Tateyama.',
          ko: '다테야마 앞바다의 먹이터에 까치상어와 노랑가오리 수백 마리가 모여요.',
          ja: '館山沖の餌付け場所に、数百匹のドチザメとアカエイが集まります。',
          zh: '馆山外海的投喂点聚集着数百条皱唇鲨和赤魟。',
        },
      },
      {
        slug: 'nazumado',
        facts: { lat: 33.146, lng: 139.742, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Hachijojima Nazumado',
          ko: '하치조지마 나즈마도',
          ja: '八丈島 ナズマド',
          zh: '八丈岛 Nazumado',
        },
        descriptions: {
          en: 'A shore dive in Kuroshio water with lava arches, turtles and wrought-iron butterflyfish.',
          ko: '쿠로시오가 닿는 비치 포인트예요. 용암 아치와 바다거북, 고유종 나비고기 유젠을 만나요.',
          ja: '黒潮が当たるビーチポイントで、溶岩のアーチやウミガメ、ユウゼンに出会えます。',
          zh: '黑潮流经的岸潜点，有熔岩拱门、海龟和日本黑蝶鱼。',
        },
      },
      {
        slug: 'kushimoto',
        facts: { lat: 33.475, lng: 135.745, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Kushimoto', ko: '구시모토', ja: '串本', zh: '串本' },
        descriptions: {
          en: 'Table corals and tropical fish at the southern tip of Honshu.',
          ko: '혼슈 최남단에서 테이블 산호와 열대어를 볼 수 있어요.',
          ja: '本州最南端で、テーブルサンゴと熱帯魚が見られます。',
          zh: '位于本州最南端，有桌形珊瑚和热带鱼。',
        },
      },
      {
        slug: 'kashiwajima',
        facts: { lat: 32.771, lng: 132.625, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Kashiwajima', ko: '가시와지마', ja: '柏島', zh: '柏岛' },
        descriptions: {
          en: 'About a thousand fish species live around this small island, a favourite of macro photographers.',
          ko: '작은 섬 주변에 약 천 종의 물고기가 살아 마크로 사진가들이 즐겨 찾아요.',
          ja: '小さな島の周りに約千種の魚がすみ、マクロ派に人気です。',
          zh: '小岛周围栖息着约一千种鱼，深受微距摄影师喜爱。',
        },
      },
      {
        slug: 'yakushima-isso',
        facts: { lat: 30.46, lng: 130.492, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Yakushima Isso', ko: '야쿠시마 잇소', ja: '屋久島 一湊', zh: '屋久岛一凑' },
        descriptions: {
          en: 'A bay on the north coast with coral, green turtles and both temperate and tropical fish.',
          ko: '북쪽 해안의 만이에요. 산호와 푸른바다거북, 온대와 열대 어종이 함께 살아요.',
          ja: '北岸の湾で、サンゴやアオウミガメ、温帯と熱帯の魚が一緒に見られます。',
          zh: '北岸的海湾，珊瑚、绿海龟以及温带和热带鱼类共存。',
        },
      },
      {
        slug: 'rausu',
        facts: { lat: 44.03, lng: 145.215, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Rausu Candle Rock',
          ko: '라우스 촛대바위',
          ja: '羅臼 ローソク岩',
          zh: '罗臼蜡烛岩',
        },
        descriptions: {
          en: 'A cold-water shore dive in Shiretoko with kelp, lumpsuckers and sea angels in the drift-ice season.',
          ko: '시레토코의 냉수 비치 포인트예요. 다시마와 도치류가 있고 유빙 철에는 클리오네가 보여요.',
          ja: '知床の冷水ビーチです。コンブやダンゴウオの仲間、流氷期にはクリオネが見られます。',
          zh: '知床的冷水岸潜点，有海带和圆鳍鱼，流冰季可见海天使。',
        },
      },
    ],
  },
];
