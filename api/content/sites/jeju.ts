import type { StarterSiteGroup } from './starterSite';

export const JEJU_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Seoul',
    region: 'temperate_northern_pacific',
    sites: [
      {
        slug: 'munseom',
        facts: { lat: 33.227, lng: 126.566, maxDepthM: 40, difficulty: 'moderate' },
        names: { en: 'Munseom', ko: '문섬', ja: 'ムンソム（蚊島）', zh: '蚊岛' },
        descriptions: {
          en: 'An islet off Seogwipo whose volcanic walls are covered in purple and yellow soft coral. Currents follow the tide.',
          ko: '서귀포 앞바다의 섬으로, 화산 직벽을 보라색과 노란색 연산호가 뒤덮고 있어요. 물때에 따라 조류가 달라져요.',
          ja: '西帰浦沖の小島で、火山岩の壁を紫や黄色のソフトコーラルが覆います。潮によって流れが変わります。',
          zh: '西归浦外海的小岛，火山岩壁上长满紫色和黄色的软珊瑚。水流随潮汐变化。',
        },
      },
      {
        slug: 'saekkiseom',
        facts: { lat: 33.227, lng: 126.569, maxDepthM: 35, difficulty: 'moderate' },
        names: {
          en: 'Munseom Saekkiseom',
          ko: '문섬 새끼섬',
          ja: 'ムンソム・セッキソム',
          zh: '蚊岛子岛',
        },
        descriptions: {
          en: 'A rock beside Munseom where divers enter from a ledge and follow a line down to soft coral and schooling damselfish.',
          ko: '문섬 옆 바위섬이에요. 갯바위에서 입수해 하강줄을 따라가면 연산호와 자리돔 떼를 만나요.',
          ja: 'ムンソム脇の岩礁です。岩場からエントリーし、ロープ沿いにソフトコーラルとスズメダイの群れへ向かいます。',
          zh: '蚊岛旁的礁岩，从岩台入水后沿下潜绳可见软珊瑚和成群雀鲷。',
        },
      },
      {
        slug: 'hangaechang',
        facts: { lat: 33.227, lng: 126.562, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Munseom Hangaechang',
          ko: '문섬 한개창',
          ja: 'ムンソム・ハンゲチャン',
          zh: '蚊岛 Hangaechang',
        },
        descriptions: {
          en: 'A cove on the west side of Munseom that opens onto boulders, sand and tall soft corals.',
          ko: '문섬 서쪽의 작은 만으로, 바위 지대와 모래밭, 큰 연산호 군락으로 이어져요.',
          ja: 'ムンソム西側の入り江で、ゴロタと砂地、大きなソフトコーラルへ続きます。',
          zh: '蚊岛西侧的小湾，向外是巨石、沙地和高大的软珊瑚。',
        },
      },
      {
        slug: 'beomseom',
        facts: { lat: 33.218, lng: 126.517, maxDepthM: 35, difficulty: 'moderate' },
        names: { en: 'Beomseom', ko: '범섬', ja: 'ポムソム（虎島）', zh: '虎岛' },
        descriptions: {
          en: 'Columnar cliffs and sea caves above, boulder fields and soft coral gardens below. Dived by boat from Beophwan.',
          ko: '물 위는 주상절리와 해식동굴, 물속은 바위 지대와 연산호 정원이에요. 법환에서 배로 가요.',
          ja: '柱状節理と海食洞の島で、水中にはソフトコーラルの群生が広がります。法還からボートで向かいます。',
          zh: '水上是柱状节理和海蚀洞，水下是巨石与软珊瑚花园。从法还乘船前往。',
        },
      },
      {
        slug: 'gicha-bawi',
        facts: { lat: 33.223, lng: 126.514, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Beomseom Train Rock',
          ko: '범섬 기차바위',
          ja: 'ポムソム・キチャバウィ',
          zh: '虎岛火车岩',
        },
        descriptions: {
          en: 'A long submerged ridge near Beomseom, dense with soft coral and sea whips and exposed to current.',
          ko: '범섬 근처의 긴 수중 능선이에요. 연산호와 회초리산호가 빽빽하고 조류가 있어요.',
          ja: 'ポムソム近くの細長い根です。ソフトコーラルとムチヤギが密生し、流れが当たります。',
          zh: '虎岛附近的狭长暗礁，软珊瑚和海鞭密布，常有水流。',
        },
      },
      {
        slug: 'seopseom',
        facts: { lat: 33.231, lng: 126.599, maxDepthM: 40, difficulty: 'moderate' },
        names: { en: 'Seopseom', ko: '섶섬', ja: 'ソプソム（森島）', zh: '森岛' },
        descriptions: {
          en: 'A forested islet off Bomok with walls of soft coral, black coral and subtropical fish in autumn.',
          ko: '보목 앞의 숲이 우거진 섬이에요. 연산호 직벽과 해송이 있고 가을에는 아열대 어종이 많아요.',
          ja: '甫木沖の緑の島です。ソフトコーラルの壁やウミカラマツがあり、秋は南方系の魚が増えます。',
          zh: '甫木外海林木茂密的小岛，有软珊瑚峭壁和黑珊瑚，秋季多亚热带鱼类。',
        },
      },
      {
        slug: 'jigwido',
        facts: { lat: 33.226, lng: 126.654, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Jigwido', ko: '지귀도', ja: 'チグィド（地帰島）', zh: '地归岛' },
        descriptions: {
          en: 'A low, flat island off Wimi, surrounded by gently sloping reefs and soft coral.',
          ko: '위미 앞의 낮고 평평한 섬으로, 완만한 암반과 연산호가 둘러싸고 있어요.',
          ja: '為美沖の平らな島で、なだらかな岩礁とソフトコーラルに囲まれています。',
          zh: '为美外海低平的小岛，四周是缓坡礁盘和软珊瑚。',
        },
      },
      {
        slug: 'hyeongjeseom',
        facts: { lat: 33.21, lng: 126.314, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Hyeongjeseom', ko: '형제섬', ja: 'ヒョンジェソム（兄弟島）', zh: '兄弟岛' },
        descriptions: {
          en: 'Twin rocks in front of Sanbangsan, known for an underwater arch lined with soft coral.',
          ko: '산방산 앞의 두 바위섬으로, 연산호가 붙은 수중 아치로 유명해요.',
          ja: '山房山の前に並ぶ二つの岩で、ソフトコーラルに覆われた水中アーチで知られます。',
          zh: '山房山前的两座礁岛，以长满软珊瑚的水下拱门闻名。',
        },
      },
      {
        slug: 'chagwido',
        facts: { lat: 33.311, lng: 126.148, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Chagwido', ko: '차귀도', ja: 'チャグィド（遮帰島）', zh: '遮归岛' },
        descriptions: {
          en: 'Islets at the western tip of Jeju with kelp, rocky valleys and tidal currents.',
          ko: '제주 서쪽 끝의 섬이에요. 감태 숲과 바위 계곡이 있고 조류가 흘러요.',
          ja: '済州島西端の島々です。カジメの森と岩の谷があり、潮が流れます。',
          zh: '济州岛最西端的岛群，有海藻林、岩谷和潮流。',
        },
      },
      {
        slug: 'udo',
        facts: { lat: 33.492, lng: 126.962, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Udo', ko: '우도', ja: 'ウド（牛島）', zh: '牛岛' },
        descriptions: {
          en: 'Clear water, kelp and soft coral under the cliffs of the island east of Seongsan.',
          ko: '성산 동쪽 섬의 절벽 아래로 맑은 물과 감태, 연산호가 펼쳐져요.',
          ja: '城山の東にある島の断崖の下に、澄んだ水とカジメ、ソフトコーラルが広がります。',
          zh: '城山以东海岛的悬崖下，水质清澈，有海藻和软珊瑚。',
        },
      },
      {
        slug: 'seongsan',
        facts: { lat: 33.458, lng: 126.947, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Seongsan Ilchulbong', ko: '성산일출봉', ja: '城山日出峰', zh: '城山日出峰' },
        descriptions: {
          en: 'Boulders and ridges at the foot of the tuff cone, with soft coral and large schools of damselfish.',
          ko: '일출봉 아래의 바위와 능선에 연산호가 자라고 자리돔이 큰 무리를 지어요.',
          ja: '日出峰の麓の岩場にソフトコーラルが育ち、スズメダイが大きな群れを作ります。',
          zh: '日出峰脚下的巨石与礁脊，有软珊瑚和大群雀鲷。',
        },
      },
      {
        slug: 'marado',
        facts: { lat: 33.118, lng: 126.271, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Marado', ko: '마라도', ja: 'マラド（馬羅島）', zh: '马罗岛' },
        descriptions: {
          en: 'Korea’s southernmost island, with strong currents and yellowtail in winter.',
          ko: '한국 최남단 섬이에요. 조류가 강하고 겨울에는 방어가 찾아와요.',
          ja: '韓国最南端の島です。流れが強く、冬はブリが回遊します。',
          zh: '韩国最南端的岛屿，水流强劲，冬季有鰤鱼洄游。',
        },
      },
      {
        slug: 'biyangdo',
        facts: { lat: 33.412, lng: 126.222, maxDepthM: null, difficulty: null },
        names: { en: 'Biyangdo', ko: '비양도', ja: 'ピヤンド（飛揚島）', zh: '飞扬岛' },
        descriptions: {
          en: 'A small volcanic island off Hyeopjae with lava reefs and seaweed beds.',
          ko: '협재 앞의 작은 화산섬으로, 용암 암반과 해조 숲이 있어요.',
          ja: '挟才沖の小さな火山島で、溶岩の岩礁と藻場があります。',
          zh: '挟才外海的小火山岛，有熔岩礁和海藻床。',
        },
      },
      {
        slug: 'gwantaldo',
        facts: { lat: 33.728, lng: 126.357, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Gwantaldo', ko: '관탈도', ja: 'クァンタルド（冠脱島）', zh: '冠脱岛' },
        descriptions: {
          en: 'A lone rock in the Jeju Strait with steep walls, fast water and amberjack.',
          ko: '제주해협의 외딴 바위섬이에요. 직벽이 가파르고 물살이 빠르며 부시리가 다녀요.',
          ja: '済州海峡の孤岩です。切り立った壁と速い流れがあり、ヒラマサが回ります。',
          zh: '济州海峡中的孤礁，峭壁陡、水流急，有黄尾鰤出没。',
        },
      },
    ],
  },
];
