import type { StarterSiteGroup } from './starterSite';

export const INDONESIA_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Makassar',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'liberty-wreck',
        facts: { lat: -8.274, lng: 115.593, maxDepthM: 30, difficulty: 'easy' },
        names: {
          en: 'USAT Liberty Wreck',
          ko: '리버티 난파선',
          ja: 'リバティ号沈船',
          zh: '自由号沉船',
        },
        descriptions: {
          en: 'A 120 m cargo ship just off the beach at Tulamben, covered in coral. Bumphead parrotfish pass at dawn.',
          ko: '툴람벤 해변 바로 앞의 120m 화물선으로, 산호에 덮여 있어요. 새벽에는 버팔로피시가 지나가요.',
          ja: 'トゥランベンの浜のすぐ前に眠る120mの貨物船です。早朝はカンムリブダイが通ります。',
          zh: '图蓝本岸边长 120 米的货船，长满珊瑚，清晨有隆头鹦哥鱼经过。',
        },
      },
      {
        slug: 'penida-manta-point',
        facts: { lat: -8.794, lng: 115.527, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Nusa Penida Manta Point',
          ko: '누사페니다 만타 포인트',
          ja: 'ヌサペニダ マンタポイント',
          zh: '佩尼达岛蝠鲼点',
        },
        descriptions: {
          en: 'A cleaning station under high cliffs, visited by reef mantas all year. Expect swell and cool water.',
          ko: '높은 절벽 아래 클리닝 스테이션에 연중 만타가 와요. 너울이 있고 물이 차요.',
          ja: '断崖の下のクリーニングステーションに一年中マンタが来ます。うねりと冷水に注意します。',
          zh: '悬崖下的清洁站全年有蝠鲼，常有涌浪且水温偏低。',
        },
      },
      {
        slug: 'crystal-bay',
        facts: { lat: -8.716, lng: 115.456, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Crystal Bay', ko: '크리스털 베이', ja: 'クリスタルベイ', zh: '水晶湾' },
        descriptions: {
          en: 'Sunfish rise with cold water from July to October. Down-currents can be dangerous outside the bay.',
          ko: '7~10월에 찬물을 따라 개복치가 올라와요. 만 바깥은 하강 조류가 위험할 수 있어요.',
          ja: '7〜10月に冷水とともにマンボウが上がります。湾の外はダウンカレントが危険です。',
          zh: '7 至 10 月翻车鱼随冷水上浮，湾外可能有危险的下降流。',
        },
      },
      {
        slug: 'menjangan',
        facts: { lat: -8.097, lng: 114.517, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Menjangan Island', ko: '멘장안섬', ja: 'ムンジャンガン島', zh: '鹿岛' },
        descriptions: {
          en: 'Calm walls hung with sea fans in West Bali National Park.',
          ko: '서발리 국립공원의 잔잔한 직벽에 부채산호가 가득해요.',
          ja: '西バリ国立公園の穏やかな壁にウミウチワが並びます。',
          zh: '西巴厘国家公园内平静的峭壁，海扇林立。',
        },
      },
      {
        slug: 'batu-bolong',
        facts: { lat: -8.537, lng: 119.613, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Batu Bolong', ko: '바투 볼롱', ja: 'バトゥボロン', zh: '巴图博隆' },
        descriptions: {
          en: 'A pinnacle in Komodo swarming with anthias. Divers stay in its lee, out of violent currents.',
          ko: '안티아스가 가득한 코모도의 봉우리예요. 거센 조류를 피해 바위 뒤쪽에 머물러요.',
          ja: 'ハナダイが乱舞するコモドの根です。激流を避けて岩の陰を潜ります。',
          zh: '科莫多的尖礁，花鮨漫天，须留在背流面以避开激流。',
        },
      },
      {
        slug: 'castle-rock',
        facts: { lat: -8.429, lng: 119.563, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Komodo Castle Rock',
          ko: '코모도 캐슬 록',
          ja: 'コモド キャッスルロック',
          zh: '科莫多城堡岩',
        },
        descriptions: {
          en: 'A seamount where reef sharks and giant trevally hunt fusiliers in the current.',
          ko: '조류 속에서 상어와 자이언트 트레발리가 퓨질리어를 사냥하는 해산이에요.',
          ja: '流れの中でサメやロウニンアジがタカサゴを追う隠れ根です。',
          zh: '礁鲨和珍鲹在水流中捕食乌尾鮗的海山。',
        },
      },
      {
        slug: 'karang-makassar',
        facts: { lat: -8.538, lng: 119.596, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Makassar Reef', ko: '마카사르 리프', ja: 'マカッサルリーフ', zh: '望加锡礁' },
        descriptions: {
          en: 'A long, shallow drift over rubble, past manta cleaning stations.',
          ko: '만타 클리닝 스테이션을 지나는 길고 얕은 드리프트예요.',
          ja: 'マンタのクリーニングステーションを巡る、長く浅いドリフトです。',
          zh: '漫长的浅水放流，沿途经过多处蝠鲼清洁站。',
        },
      },
      {
        slug: 'lekuan',
        facts: { lat: 1.597, lng: 124.767, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Bunaken Lekuan',
          ko: '부나켄 레쿠안',
          ja: 'ブナケン レクアン',
          zh: '布纳肯勒库安',
        },
        descriptions: {
          en: 'Vertical walls with sponges, and green turtles asleep on the ledges.',
          ko: '해면이 자라는 수직 절벽의 턱에서 푸른바다거북이 잠을 자요.',
          ja: 'カイメンの茂る垂直の壁で、棚にアオウミガメが眠っています。',
          zh: '长满海绵的垂直峭壁，绿海龟在岩台上休息。',
        },
      },
      {
        slug: 'hairball',
        facts: { lat: 1.5, lng: 125.243, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Lembeh Hairball',
          ko: '렘베 헤어볼',
          ja: 'レンベ ヘアボール',
          zh: '蓝碧毛球',
        },
        descriptions: {
          en: 'Black sand in the Lembeh Strait, home to hairy frogfish and unusual octopuses.',
          ko: '렘베 해협의 검은 모래밭에 헤어리 프로그피시와 희귀한 문어가 살아요.',
          ja: 'レンベ海峡の黒砂に、ヘアリーフロッグフィッシュや珍しいタコがすみます。',
          zh: '蓝碧海峡的黑沙地，栖息着毛躄鱼和各种奇特章鱼。',
        },
      },
      {
        slug: 'gili-shark-point',
        facts: { lat: -8.344, lng: 116.024, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Gili Trawangan Shark Point',
          ko: '길리 트라왕안 샤크 포인트',
          ja: 'ギリ・トラワンガン シャークポイント',
          zh: '吉利特拉旺安鲨鱼点',
        },
        descriptions: {
          en: 'Ridges and valleys with whitetips, turtles and a sunken tugboat.',
          ko: '능선과 골짜기에 화이트팁 상어와 거북, 가라앉은 예인선이 있어요.',
          ja: '尾根と谷が続き、ネムリブカやウミガメ、沈んだタグボートが見られます。',
          zh: '礁脊与沟谷间有白顶礁鲨、海龟和一艘沉没的拖船。',
        },
      },
      {
        slug: 'kakaban',
        facts: { lat: 2.14, lng: 118.507, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Kakaban Island', ko: '카카반섬', ja: 'カカバン島', zh: '卡卡班岛' },
        descriptions: {
          en: 'Steep walls and schooling barracuda around an island with a jellyfish lake.',
          ko: '해파리 호수가 있는 섬 둘레의 직벽에서 바라쿠다 떼를 만나요.',
          ja: 'クラゲの湖がある島の周りで、切り立った壁とバラクーダの群れが見られます。',
          zh: '岛上有水母湖，四周是陡壁和梭鱼群。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Jayapura',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'cape-kri',
        facts: { lat: -0.556, lng: 130.691, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Cape Kri', ko: '케이프 크리', ja: 'ケープクリ', zh: '克里角' },
        descriptions: {
          en: 'A current-swept point where 374 fish species were counted on one dive.',
          ko: '한 번의 다이빙에서 어류 374종이 기록된, 조류가 흐르는 곶이에요.',
          ja: '1本のダイビングで374種の魚が記録された、流れの当たる岬です。',
          zh: '水流强劲的海角，曾在一次潜水中记录到 374 种鱼。',
        },
      },
      {
        slug: 'blue-magic',
        facts: { lat: -0.506, lng: 130.738, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Blue Magic', ko: '블루 매직', ja: 'ブルーマジック', zh: '蓝色魔法' },
        descriptions: {
          en: 'A seamount in the Dampier Strait with oceanic mantas, jacks and wobbegongs.',
          ko: '댐피어 해협의 해산으로, 대왕쥐가오리와 잭피시, 워베공을 만나요.',
          ja: 'ダンピア海峡の隠れ根で、オニイトマキエイやギンガメアジ、オオセが見られます。',
          zh: '丹皮尔海峡的海山，有巨型蝠鲼、杰克鱼和须鲨。',
        },
      },
      {
        slug: 'manta-sandy',
        facts: { lat: -0.58, lng: 130.541, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Manta Sandy', ko: '만타 샌디', ja: 'マンタサンディ', zh: '蝠鲼沙地' },
        descriptions: {
          en: 'Divers wait behind a line of stones while mantas visit two coral heads.',
          ko: '돌로 표시한 선 뒤에서 기다리면 만타가 두 산호 바위로 찾아와요.',
          ja: '石のラインの手前で待つと、二つの根にマンタがやって来ます。',
          zh: '潜水员在石线后等候，蝠鲼会来到两座珊瑚礁上方。',
        },
      },
      {
        slug: 'melissas-garden',
        facts: { lat: -0.589, lng: 130.315, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Melissa’s Garden',
          ko: '멜리사스 가든',
          ja: 'メリッサズガーデン',
          zh: '梅丽莎花园',
        },
        descriptions: {
          en: 'A wide, shallow plateau of unbroken hard coral near Piaynemo.',
          ko: '피아이네모 근처의 넓고 얕은 고원을 경산호가 빈틈없이 덮고 있어요.',
          ja: 'ピアイネモ近くの広く浅い台地を、ハードコーラルが隙間なく覆います。',
          zh: '皮艾内莫附近宽阔的浅台地，硬珊瑚连绵不断。',
        },
      },
    ],
  },
];
