import type { StarterSiteGroup } from './starterSite';

export const THAILAND_AND_MALAYSIA_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Bangkok',
    region: 'western_indo_pacific',
    sites: [
      {
        slug: 'richelieu-rock',
        facts: { lat: 9.363, lng: 98.022, maxDepthM: 35, difficulty: 'moderate' },
        names: {
          en: 'Richelieu Rock',
          ko: '리슐리외 록',
          ja: 'リチェリューロック',
          zh: '黎塞留岩',
        },
        descriptions: {
          en: 'A horseshoe of pinnacles in purple soft coral, thick with fish and sometimes visited by whale sharks.',
          ko: '보라색 연산호로 덮인 말굽 모양 봉우리예요. 물고기가 가득하고 가끔 고래상어가 와요.',
          ja: '紫のソフトコーラルに覆われた馬蹄形の根です。魚影が濃く、ジンベエザメも時折現れます。',
          zh: '覆满紫色软珊瑚的马蹄形礁群，鱼群密集，偶有鲸鲨到访。',
        },
      },
      {
        slug: 'elephant-head',
        facts: { lat: 8.62, lng: 97.642, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Elephant Head Rock',
          ko: '엘리펀트 헤드 록',
          ja: 'エレファントヘッドロック',
          zh: '象头岩',
        },
        descriptions: {
          en: 'Giant granite boulders form swim-throughs in the Similan Islands.',
          ko: '시밀란 제도의 거대한 화강암 사이로 통로가 이어져요.',
          ja: 'シミラン諸島の巨大な花崗岩が、いくつもの抜け穴を作ります。',
          zh: '斯米兰群岛的花岗岩巨石构成多条通道。',
        },
      },
      {
        slug: 'koh-bon',
        facts: { lat: 8.828, lng: 97.795, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Koh Bon', ko: '꼬본', ja: 'ボン島', zh: '邦岛' },
        descriptions: {
          en: 'A ridge that runs out to deep water, where oceanic mantas sometimes feed.',
          ko: '깊은 바다로 뻗은 능선에 가끔 대왕쥐가오리가 찾아와요.',
          ja: '深場へ延びる尾根に、オニイトマキエイが現れることがあります。',
          zh: '伸向深水的礁脊，时有巨型蝠鲼前来觅食。',
        },
      },
      {
        slug: 'koh-tachai',
        facts: { lat: 9.057, lng: 97.812, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Koh Tachai Pinnacle',
          ko: '꼬타차이 피너클',
          ja: 'タチャイピナクル',
          zh: '达差岛尖礁',
        },
        descriptions: {
          en: 'A dome of boulders in strong current, circled by barracuda and trevally.',
          ko: '조류가 센 돔 모양 바위 주위를 바라쿠다와 트레발리가 맴돌아요.',
          ja: '強い流れの中のドーム状の根を、バラクーダやアジが回ります。',
          zh: '强流中的穹顶状巨石，梭鱼和鲹鱼环绕。',
        },
      },
      {
        slug: 'king-cruiser',
        facts: { lat: 7.802, lng: 98.643, maxDepthM: 32, difficulty: 'advanced' },
        names: {
          en: 'King Cruiser Wreck',
          ko: '킹 크루저 난파선',
          ja: 'キングクルーザー沈船',
          zh: '国王号沉船',
        },
        descriptions: {
          en: 'A car ferry that sank between Phuket and Phi Phi in 1997, now full of snappers.',
          ko: '1997년 푸껫과 피피 사이에 침몰한 카페리로, 지금은 스내퍼가 가득해요.',
          ja: '1997年にプーケットとピピ島の間で沈んだフェリーで、フエダイが群れます。',
          zh: '1997 年沉没于普吉与皮皮岛之间的渡轮，如今笛鲷成群。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Bangkok',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'sail-rock',
        facts: { lat: 9.945, lng: 99.991, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Sail Rock', ko: '세일 록', ja: 'セイルロック', zh: '帆船岩' },
        descriptions: {
          en: 'A lone pinnacle with a vertical chimney, big schools and occasional whale sharks.',
          ko: '수직 굴이 있는 외딴 봉우리예요. 큰 물고기 떼가 있고 가끔 고래상어가 와요.',
          ja: '縦穴のある孤立した岩で、大きな群れと時折ジンベエザメが見られます。',
          zh: '带有垂直烟囱洞的孤礁，鱼群庞大，偶见鲸鲨。',
        },
      },
      {
        slug: 'chumphon-pinnacle',
        facts: { lat: 10.172, lng: 99.778, maxDepthM: 36, difficulty: 'moderate' },
        names: {
          en: 'Chumphon Pinnacle',
          ko: '춤폰 피너클',
          ja: 'チュンポンピナクル',
          zh: '春蓬尖礁',
        },
        descriptions: {
          en: 'A granite pinnacle off Koh Tao, carpeted in anemones and ringed by barracuda.',
          ko: '말미잘로 덮인 꼬따오의 화강암 봉우리를 바라쿠다가 둘러싸요.',
          ja: 'イソギンチャクに覆われたタオ島沖の根を、バラクーダが囲みます。',
          zh: '涛岛外的花岗岩尖礁，海葵如毯，梭鱼环绕。',
        },
      },
      {
        slug: 'japanese-gardens',
        facts: { lat: 10.119, lng: 99.816, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Japanese Gardens',
          ko: '재패니즈 가든',
          ja: 'ジャパニーズガーデン',
          zh: '日本花园',
        },
        descriptions: {
          en: 'A shallow coral garden at Koh Nang Yuan where many divers make their first dive.',
          ko: '많은 다이버가 첫 다이빙을 하는 낭유안섬의 얕은 산호 정원이에요.',
          ja: '多くのダイバーが初めて潜る、ナンユアン島の浅いサンゴ礁です。',
          zh: '南园岛的浅水珊瑚花园，许多人在此完成第一潜。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Kuching',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'barracuda-point',
        facts: { lat: 4.121, lng: 118.633, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Barracuda Point',
          ko: '바라쿠다 포인트',
          ja: 'バラクーダポイント',
          zh: '梭鱼点',
        },
        descriptions: {
          en: 'Sipadan’s best-known dive, where barracuda form a tornado above the wall. A park permit is needed.',
          ko: '직벽 위로 바라쿠다가 토네이도를 만드는 시파단의 대표 포인트예요. 입장 허가가 필요해요.',
          ja: '壁の上でバラクーダが渦を巻く、シパダンを代表するポイントです。入域許可が必要です。',
          zh: '诗巴丹最著名的潜点，梭鱼在峭壁上方卷成风暴，需要许可证。',
        },
      },
      {
        slug: 'sipadan-drop-off',
        facts: { lat: 4.118, lng: 118.628, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Sipadan Drop Off',
          ko: '시파단 드롭 오프',
          ja: 'シパダン ドロップオフ',
          zh: '诗巴丹大断崖',
        },
        descriptions: {
          en: 'A wall that falls hundreds of metres a few steps from the beach, with jacks and turtles.',
          ko: '해변 바로 앞에서 수백 미터 떨어지는 직벽으로, 잭피시와 거북이 많아요.',
          ja: '浜のすぐ先で数百メートル落ち込む壁に、ギンガメアジやウミガメが集まります。',
          zh: '离沙滩几步就直落数百米的峭壁，有杰克鱼和海龟。',
        },
      },
      {
        slug: 'sipadan-south-point',
        facts: { lat: 4.104, lng: 118.633, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Sipadan South Point',
          ko: '시파단 사우스 포인트',
          ja: 'シパダン サウスポイント',
          zh: '诗巴丹南角',
        },
        descriptions: {
          en: 'A deep corner with grey reef sharks and a chance of hammerheads.',
          ko: '그레이 리프 상어가 다니는 깊은 코너로, 귀상어를 만날 때도 있어요.',
          ja: 'グレイリーフシャークが泳ぐ深いコーナーで、ハンマーヘッドの可能性もあります。',
          zh: '深水转角处有灰礁鲨，也有机会遇见锤头鲨。',
        },
      },
      {
        slug: 'mabul',
        facts: { lat: 4.247, lng: 118.634, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Mabul Island', ko: '마불섬', ja: 'マブール島', zh: '马布岛' },
        descriptions: {
          en: 'Sand and artificial reefs with frogfish, flamboyant cuttlefish and gobies.',
          ko: '모래밭과 인공어초에서 씬벵이와 불꽃갑오징어, 망둑어를 찾아요.',
          ja: '砂地と人工魚礁で、カエルアンコウやミナミハナイカ、ハゼを探します。',
          zh: '沙地和人工礁中有躄鱼、火焰乌贼和虾虎鱼。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Kuala_Lumpur',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'tiger-reef',
        facts: { lat: 2.895, lng: 104.06, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Tioman Tiger Reef',
          ko: '티오만 타이거 리프',
          ja: 'ティオマン タイガーリーフ',
          zh: '刁曼岛老虎礁',
        },
        descriptions: {
          en: 'A submerged pinnacle with sea fans, barrel sponges and steady current.',
          ko: '부채산호와 항아리해면이 자라는 수중 봉우리로, 조류가 꾸준해요.',
          ja: 'ウミウチワやミズガメカイメンが育つ、流れのある隠れ根です。',
          zh: '水下尖礁上长有海扇和桶状海绵，水流不断。',
        },
      },
      {
        slug: 'sugar-wreck',
        facts: { lat: 5.88, lng: 102.641, maxDepthM: 18, difficulty: 'moderate' },
        names: { en: 'Sugar Wreck', ko: '슈거 렉', ja: 'シュガーレック', zh: '糖船沉船' },
        descriptions: {
          en: 'A freighter that sank with a cargo of sugar in 2000, lying on its side near the Perhentians.',
          ko: '2000년 설탕을 싣고 침몰해 프렌티안 근처에 옆으로 누운 화물선이에요.',
          ja: '2000年に砂糖を積んだまま沈み、プルフンティアン近くに横たわる貨物船です。',
          zh: '2000 年载糖沉没的货轮，侧卧在停泊岛附近。',
        },
      },
    ],
  },
];
