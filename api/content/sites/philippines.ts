import type { StarterSiteGroup } from './starterSite';

export const PHILIPPINES_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Manila',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'moalboal',
        facts: { lat: 9.949, lng: 123.365, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Moalboal Sardine Run',
          ko: '모알보알 정어리 떼',
          ja: 'モアルボアル サーディンラン',
          zh: '墨宝沙丁鱼风暴',
        },
        descriptions: {
          en: 'Millions of sardines swirl along the wall, metres from Panagsama Beach, all year.',
          ko: '파낙사마 해변 바로 앞 직벽을 따라 수백만 마리의 정어리가 일 년 내내 소용돌이쳐요.',
          ja: 'パナグサマビーチのすぐ前の壁沿いで、一年中無数のイワシが渦を巻きます。',
          zh: '数百万条沙丁鱼全年在帕纳格萨玛海滩旁的峭壁边翻涌。',
        },
      },
      {
        slug: 'pescador',
        facts: { lat: 9.923, lng: 123.344, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Pescador Island',
          ko: '페스카도르섬',
          ja: 'ペスカドール島',
          zh: '佩斯卡多岛',
        },
        descriptions: {
          en: 'Walls all round, with a cavern called the Cathedral.',
          ko: '섬 전체가 직벽이고 ‘대성당’이라 불리는 동굴이 있어요.',
          ja: '島の周囲はすべてドロップオフで、カテドラルと呼ばれる洞窟があります。',
          zh: '四周皆为峭壁，有一处名为“大教堂”的洞穴。',
        },
      },
      {
        slug: 'monad-shoal',
        facts: { lat: 11.311, lng: 124.192, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Monad Shoal', ko: '모나드 숄', ja: 'モナドショール', zh: '莫纳德浅滩' },
        descriptions: {
          en: 'A seamount off Malapascua that became famous for thresher sharks at dawn. Tiger sharks now visit it.',
          ko: '새벽의 환도상어로 유명해진 말라파스쿠아의 해산이에요. 요즘은 뱀상어가 찾아와요.',
          ja: '夜明けのニタリで有名になったマラパスクア沖の海山です。近年はイタチザメが現れます。',
          zh: '妈妈拍丝瓜岛外的海山，因黎明的长尾鲨而闻名，如今有虎鲨出没。',
        },
      },
      {
        slug: 'kimud-shoal',
        facts: { lat: 11.288, lng: 124.235, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Kimud Shoal', ko: '키무드 숄', ja: 'キムッドショール', zh: '基莫德浅滩' },
        descriptions: {
          en: 'A shallow plateau with steep sides where thresher sharks come to be cleaned.',
          ko: '가장자리가 가파른 얕은 고원으로, 환도상어가 클리닝을 받으러 와요.',
          ja: '縁が切り立った浅い台地で、ニタリがクリーニングに訪れます。',
          zh: '边缘陡峭的浅台地，长尾鲨会来此接受清洁。',
        },
      },
      {
        slug: 'hilutungan',
        facts: { lat: 10.208, lng: 123.986, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Hilutungan Sanctuary',
          ko: '힐루뚱안 보호구역',
          ja: 'ヒルトゥガン海洋保護区',
          zh: '希鲁图岸保护区',
        },
        descriptions: {
          en: 'A marine sanctuary near Mactan, full of batfish, jacks and snappers.',
          ko: '막탄 근처의 해양보호구역으로, 제비활치와 잭피시, 스내퍼가 가득해요.',
          ja: 'マクタン島近くの保護区で、ツバメウオやアジ、フエダイが群れます。',
          zh: '麦克坦附近的海洋保护区，燕鱼、鲹鱼和笛鲷成群。',
        },
      },
      {
        slug: 'balicasag',
        facts: { lat: 9.516, lng: 123.688, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Balicasag Black Forest',
          ko: '발리카삭 블랙 포레스트',
          ja: 'バリカサグ ブラックフォレスト',
          zh: '巴里卡萨黑森林',
        },
        descriptions: {
          en: 'A slope named for its black coral, with green turtles and a school of jacks.',
          ko: '흑산호에서 이름을 딴 경사면이에요. 바다거북과 잭피시 떼를 만나요.',
          ja: '黒サンゴにちなむ斜面で、アオウミガメやギンガメアジの群れに出会えます。',
          zh: '因黑珊瑚得名的斜坡，有绿海龟和杰克鱼群。',
        },
      },
      {
        slug: 'napaling',
        facts: { lat: 9.621, lng: 123.772, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Napaling Reef', ko: '나팔링', ja: 'ナパリン', zh: '纳帕灵' },
        descriptions: {
          en: 'Sardines shoal above a shallow wall on the north side of Panglao.',
          ko: '팡라오 북쪽의 얕은 직벽 위로 정어리가 무리 지어요.',
          ja: 'パングラオ島北側の浅い壁の上にイワシが群れます。',
          zh: '邦劳岛北侧的浅水峭壁上方有沙丁鱼群。',
        },
      },
      {
        slug: 'apo-island',
        facts: { lat: 9.086, lng: 123.271, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Apo Island Coconut Point',
          ko: '아포섬 코코넛 포인트',
          ja: 'アポ島 ココナッツポイント',
          zh: '阿波岛椰子点',
        },
        descriptions: {
          en: 'A fast drift over healthy coral, with jacks and turtles.',
          ko: '건강한 산호 위를 빠르게 흐르는 드리프트로, 잭피시와 거북을 만나요.',
          ja: '元気なサンゴの上を流す速いドリフトで、ギンガメアジやウミガメが見られます。',
          zh: '在健康的珊瑚上方快速放流，有杰克鱼和海龟。',
        },
      },
      {
        slug: 'dauin',
        facts: { lat: 9.184, lng: 123.267, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Dauin Cars', ko: '다윈 카스', ja: 'ダーウィン カーズ', zh: '道因汽车点' },
        descriptions: {
          en: 'Muck diving on dark sand around sunken cars, with frogfish and ghost pipefish.',
          ko: '가라앉은 자동차 주변 검은 모래밭에서 씬벵이와 유령실고기를 찾아요.',
          ja: '沈められた車の周りの黒砂で、カエルアンコウやカミソリウオを探します。',
          zh: '在沉车周围的黑沙上寻找躄鱼和鬼龙。',
        },
      },
      {
        slug: 'anilao-cathedral',
        facts: { lat: 13.727, lng: 120.878, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Anilao Cathedral Rock',
          ko: '아닐라오 캐서드럴',
          ja: 'アニラオ カテドラル',
          zh: '阿尼洛大教堂',
        },
        descriptions: {
          en: 'Two coral mounds with a cross between them, and many nudibranchs.',
          ko: '두 산호 바위 사이에 십자가가 서 있고 갯민숭달팽이가 많아요.',
          ja: '二つの根の間に十字架が立ち、ウミウシが豊富です。',
          zh: '两座珊瑚礁之间立着十字架，海蛞蝓很多。',
        },
      },
      {
        slug: 'puerto-galera-canyons',
        facts: { lat: 13.524, lng: 120.992, maxDepthM: 30, difficulty: 'advanced' },
        names: {
          en: 'Puerto Galera Canyons',
          ko: '사방 캐니언',
          ja: 'プエルトガレラ キャニオン',
          zh: '海豚湾峡谷',
        },
        descriptions: {
          en: 'Three gullies give shelter from a strong current that gathers sweetlips and trevally.',
          ko: '강한 조류에 스위트립스와 트레발리가 모이고, 세 골짜기에서 조류를 피해요.',
          ja: '強い流れにコショウダイやアジが集まり、三つの谷で流れを避けます。',
          zh: '强流聚来胡椒鲷和鲹鱼，三道峡谷可供避流。',
        },
      },
      {
        slug: 'irako',
        facts: { lat: 11.968, lng: 120.041, maxDepthM: 43, difficulty: 'advanced' },
        names: {
          en: 'Irako Wreck',
          ko: '이라코 난파선',
          ja: '伊良湖（給糧艦）',
          zh: '伊良湖号沉船',
        },
        descriptions: {
          en: 'A Japanese supply ship sunk in Coron Bay in 1944, upright and largely whole.',
          ko: '1944년 코론만에 침몰한 일본 보급함으로, 바로 선 채 잘 보존돼 있어요.',
          ja: '1944年にコロン湾で沈んだ給糧艦で、正立したまま原形をよく残します。',
          zh: '1944 年沉没于科隆湾的日本补给舰，船体直立且大致完整。',
        },
      },
      {
        slug: 'barracuda-lake',
        facts: { lat: 11.956, lng: 120.216, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Barracuda Lake', ko: '바라쿠다 호수', ja: 'バラクーダレイク', zh: '梭鱼湖' },
        descriptions: {
          en: 'A lake among limestone cliffs whose deeper layer is as warm as a bath.',
          ko: '석회암 절벽에 둘러싸인 호수로, 깊은 층은 목욕물처럼 따뜻해요.',
          ja: '石灰岩の崖に囲まれた湖で、深い層はお風呂のような温かさです。',
          zh: '石灰岩峭壁环抱的湖泊，深层水温如同温泉。',
        },
      },
      {
        slug: 'tubbataha',
        facts: { lat: 8.93, lng: 120.01, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Tubbataha Shark Airport',
          ko: '투바타하 샤크 에어포트',
          ja: 'トゥバタハ シャークエアポート',
          zh: '图巴塔哈鲨鱼机场',
        },
        descriptions: {
          en: 'Whitetips rest on a sandy ledge of this remote atoll, reached by liveaboard from March to June.',
          ko: '외딴 환초의 모래턱에서 화이트팁 상어가 쉬어요. 3~6월에 리브어보드로 가요.',
          ja: '絶海の環礁の砂棚でネムリブカが休みます。3〜6月にクルーズで訪れます。',
          zh: '白顶礁鲨栖息在偏远环礁的沙台上，每年 3 至 6 月乘船宿前往。',
        },
      },
      {
        slug: 'yapak',
        facts: { lat: 11.995, lng: 121.905, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Boracay Yapak',
          ko: '보라카이 야팍',
          ja: 'ボラカイ ヤパック',
          zh: '长滩岛亚帕克',
        },
        descriptions: {
          en: 'A deep wall reached by a fast blue-water descent, with tuna and reef sharks.',
          ko: '블루워터로 빠르게 하강하는 깊은 직벽으로, 다랑어와 상어가 다녀요.',
          ja: 'ブルーウォーターを一気に潜降する深い壁で、イソマグロやサメが見られます。',
          zh: '需在蓝水中快速下潜的深壁，有金枪鱼和礁鲨。',
        },
      },
    ],
  },
];
