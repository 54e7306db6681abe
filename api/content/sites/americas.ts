import type { StarterSiteGroup } from './starterSite';

export const AMERICAS_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'America/Cancun',
    region: 'tropical_atlantic',
    sites: [
      {
        slug: 'palancar',
        facts: { lat: 20.31, lng: -87.03, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Palancar Reef', ko: '팔랑카르 리프', ja: 'パランカーリーフ', zh: '帕兰卡礁' },
        descriptions: {
          en: 'Coral towers and swim-throughs on a gentle drift off Cozumel.',
          ko: '코수멜의 완만한 조류를 타고 산호 탑과 통로를 지나요.',
          ja: 'コスメルの緩やかな流れに乗り、サンゴの塔や抜け穴を巡ります。',
          zh: '在科苏梅尔的缓流中穿行于珊瑚塔和通道之间。',
        },
      },
      {
        slug: 'santa-rosa-wall',
        facts: { lat: 20.377, lng: -87.029, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Santa Rosa Wall',
          ko: '산타 로사 월',
          ja: 'サンタロサウォール',
          zh: '圣罗莎峭壁',
        },
        descriptions: {
          en: 'A drift along a steep wall of giant sponges and overhangs.',
          ko: '거대한 해면과 오버행이 이어지는 직벽을 따라가는 드리프트예요.',
          ja: '巨大なカイメンとオーバーハングが続く壁沿いのドリフトです。',
          zh: '沿着布满巨型海绵和悬岩的陡壁放流。',
        },
      },
      {
        slug: 'dos-ojos',
        facts: { lat: 20.325, lng: -87.391, maxDepthM: 10, difficulty: 'moderate' },
        names: {
          en: 'Cenote Dos Ojos',
          ko: '세노테 도스 오호스',
          ja: 'セノーテ・ドスオホス',
          zh: '双眼洞',
        },
        descriptions: {
          en: 'Two guided cavern lines through clear fresh water and limestone columns.',
          ko: '맑은 민물과 석회암 기둥 사이로 가이드와 함께 두 코스를 돌아요.',
          ja: '澄んだ淡水と石柱の間を、ガイドと二つのコースで巡ります。',
          zh: '由向导带领，沿两条路线穿过清澈淡水和石灰岩柱。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Belize',
    region: 'tropical_atlantic',
    sites: [
      {
        slug: 'great-blue-hole',
        facts: { lat: 17.316, lng: -87.535, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Great Blue Hole',
          ko: '그레이트 블루홀',
          ja: 'グレートブルーホール',
          zh: '伯利兹大蓝洞',
        },
        descriptions: {
          en: 'A round sinkhole in Lighthouse Reef, with giant stalactites at about 40 m.',
          ko: '라이트하우스 리프의 둥근 싱크홀로, 수심 약 40m에 거대한 종유석이 있어요.',
          ja: 'ライトハウスリーフの円い陥没穴で、水深約40mに巨大な鍾乳石があります。',
          zh: '灯塔礁中的圆形落水洞，约 40 米深处有巨大的钟乳石。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Cayman',
    region: 'tropical_atlantic',
    sites: [
      {
        slug: 'kittiwake',
        facts: { lat: 19.362, lng: -81.401, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'USS Kittiwake',
          ko: 'USS 키티웨이크',
          ja: 'USSキティウェイク',
          zh: '三趾鸥号沉船',
        },
        descriptions: {
          en: 'A submarine rescue ship sunk for divers off Seven Mile Beach in 2011.',
          ko: '2011년 세븐마일 비치 앞에 다이버를 위해 가라앉힌 잠수함 구조함이에요.',
          ja: '2011年にセブンマイルビーチ沖へ沈められた潜水艦救難艦です。',
          zh: '2011 年为潜水而沉放在七英里海滩外的潜艇救援舰。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Kralendijk',
    region: 'tropical_atlantic',
    sites: [
      {
        slug: 'hilma-hooker',
        facts: { lat: 12.104, lng: -68.289, maxDepthM: 30, difficulty: 'moderate' },
        names: {
          en: 'Hilma Hooker',
          ko: '힐마 후커',
          ja: 'ヒルマ・フッカー号',
          zh: '希尔玛·胡克号沉船',
        },
        descriptions: {
          en: 'A smuggler’s freighter on its side between two reefs, reached from shore.',
          ko: '두 리프 사이에 옆으로 누운 밀수 화물선으로, 해변에서 들어가요.',
          ja: '二つのリーフの間に横たわる密輸貨物船で、岸から潜れます。',
          zh: '侧卧在两道礁之间的走私货轮，可从岸边下潜。',
        },
      },
      {
        slug: 'thousand-steps',
        facts: { lat: 12.211, lng: -68.321, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: '1000 Steps',
          ko: '사우전드 스텝스',
          ja: 'サウザンドステップス',
          zh: '千级台阶',
        },
        descriptions: {
          en: 'A stone stairway leads to star coral and turtles on Bonaire’s north-west coast.',
          ko: '보네르 북서 해안의 돌계단을 내려가면 별산호와 거북이 기다려요.',
          ja: 'ボネール北西岸の石段を下りると、スターコーラルとウミガメの海です。',
          zh: '沿博奈尔西北岸的石阶而下，可见星珊瑚和海龟。',
        },
      },
    ],
  },
  {
    timeZone: 'America/New_York',
    region: 'tropical_atlantic',
    sites: [
      {
        slug: 'spiegel-grove',
        facts: { lat: 25.067, lng: -80.31, maxDepthM: 41, difficulty: 'advanced' },
        names: {
          en: 'Spiegel Grove',
          ko: '스피겔 그로브',
          ja: 'スピーゲル・グローブ',
          zh: '斯皮格尔格罗夫号沉船',
        },
        descriptions: {
          en: 'A 155 m landing ship off Key Largo, set upright by a hurricane in 2005.',
          ko: '키라고 앞의 155m 상륙함으로, 2005년 허리케인이 바로 세웠어요.',
          ja: 'キーラーゴ沖の155mの揚陸艦で、2005年のハリケーンで正立しました。',
          zh: '基拉戈外海长 155 米的登陆舰，2005 年被飓风扶正。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Galapagos',
    region: 'tropical_eastern_pacific',
    sites: [
      {
        slug: 'darwin-arch',
        facts: { lat: 1.673, lng: -91.99, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Darwin’s Arch', ko: '다윈 아치', ja: 'ダーウィンアーチ', zh: '达尔文拱门' },
        descriptions: {
          en: 'Walls of hammerheads and, from June to November, very large whale sharks.',
          ko: '귀상어가 벽을 이루고 6~11월에는 아주 큰 고래상어가 와요.',
          ja: 'ハンマーヘッドが壁を作り、6〜11月には巨大なジンベエザメが現れます。',
          zh: '锤头鲨多如墙壁，6 至 11 月还有巨大的鲸鲨。',
        },
      },
      {
        slug: 'gordon-rocks',
        facts: { lat: -0.566, lng: -90.142, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Gordon Rocks', ko: '고든 록스', ja: 'ゴードンロック', zh: '戈登岩' },
        descriptions: {
          en: 'An eroded crater with surge, eddies and hammerheads, a day trip from Santa Cruz.',
          ko: '산타크루스에서 당일로 가는 침식 분화구로, 소용돌이치는 물살과 귀상어가 있어요.',
          ja: 'サンタクルス島から日帰りできる火口跡で、複雑な流れとハンマーヘッドが特徴です。',
          zh: '从圣克鲁斯可当日往返的侵蚀火山口，涌浪乱流中有锤头鲨。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Costa_Rica',
    region: 'tropical_eastern_pacific',
    sites: [
      {
        slug: 'bajo-alcyone',
        facts: { lat: 5.51, lng: -87.03, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Bajo Alcyone', ko: '바호 알시오네', ja: 'アルシオン', zh: '阿尔西奥内海山' },
        descriptions: {
          en: 'A deep seamount off Cocos Island where hammerheads come to be cleaned.',
          ko: '귀상어가 클리닝을 받으러 오는 코코섬의 깊은 해산이에요.',
          ja: 'ハンマーヘッドがクリーニングに訪れる、ココ島沖の深い海山です。',
          zh: '科科斯岛外的深水海山，锤头鲨来此接受清洁。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Mazatlan',
    region: 'tropical_eastern_pacific',
    sites: [
      {
        slug: 'roca-partida',
        facts: { lat: 18.998, lng: -112.066, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Roca Partida', ko: '로카 파르티다', ja: 'ロカパルティダ', zh: '帕蒂达岩' },
        descriptions: {
          en: 'A lone rock in the open Pacific, with whitetips piled on its ledges, mantas and tuna.',
          ko: '태평양의 외딴 바위예요. 바위턱에 화이트팁 상어가 겹겹이 쉬고 만타와 참치가 다녀요.',
          ja: '太平洋の孤岩です。棚にネムリブカが重なり、マンタやマグロが回ります。',
          zh: '太平洋中的孤岩，岩台上叠满白顶礁鲨，还有蝠鲼和金枪鱼。',
        },
      },
    ],
  },
  {
    timeZone: 'America/Los_Angeles',
    region: 'temperate_northern_pacific',
    sites: [
      {
        slug: 'casino-point',
        facts: { lat: 33.349, lng: -118.325, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Casino Point', ko: '카지노 포인트', ja: 'カジノポイント', zh: '赌场角' },
        descriptions: {
          en: 'Steps lead into a giant kelp forest with garibaldi and giant sea bass.',
          ko: '계단으로 입수하면 가리발디와 자이언트 시배스가 사는 켈프 숲이에요.',
          ja: '階段から入ると、ガリバルディやコクチイシナギのすむジャイアントケルプの森です。',
          zh: '沿台阶进入巨藻林，有高欢雀鲷和巨坚鳞鲈。',
        },
      },
      {
        slug: 'point-lobos',
        facts: { lat: 36.521, lng: -121.939, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Point Lobos', ko: '포인트 로보스', ja: 'ポイントロボス', zh: '罗伯斯角' },
        descriptions: {
          en: 'Cold-water kelp, granite pinnacles and harbour seals in a reserve that limits diver numbers.',
          ko: '다이버 수를 제한하는 보호구역으로, 냉수 켈프 숲과 화강암 봉우리, 물범이 있어요.',
          ja: '人数制限のある保護区で、冷水のケルプと花崗岩の根、アザラシが見られます。',
          zh: '限制潜水人数的保护区，有冷水巨藻、花岗岩尖礁和港海豹。',
        },
      },
    ],
  },
];
