import type { StarterSiteGroup } from './starterSite';

export const KOREAN_COASTS_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Seoul',
    region: 'temperate_northern_pacific',
    sites: [
      {
        slug: 'jukdo',
        facts: { lat: 37.527, lng: 130.938, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Ulleungdo Jukdo',
          ko: '울릉도 죽도',
          ja: '鬱陵島・チュクド（竹嶼）',
          zh: '郁陵岛竹屿',
        },
        descriptions: {
          en: 'A sheer-sided islet off Ulleungdo with very clear water, kelp and huge boulders.',
          ko: '울릉도 옆의 절벽 섬이에요. 시야가 매우 좋고 대황 숲과 거대한 바위가 있어요.',
          ja: '鬱陵島沖の断崖の小島です。透明度が高く、海藻の森と巨岩があります。',
          zh: '郁陵岛外四面峭壁的小岛，能见度极佳，有海藻林和巨石。',
        },
      },
      {
        slug: 'gongam',
        facts: { lat: 37.541, lng: 130.849, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Ulleungdo Elephant Rock',
          ko: '울릉도 공암(코끼리바위)',
          ja: '鬱陵島・象岩',
          zh: '郁陵岛象岩',
        },
        descriptions: {
          en: 'A basalt arch on the north coast whose columns continue underwater among mussels and kelp.',
          ko: '북쪽 해안의 현무암 아치예요. 주상절리가 홍합과 해조 사이로 물속까지 이어져요.',
          ja: '北岸の玄武岩のアーチです。柱状節理がイガイや海藻の間を水中まで続きます。',
          zh: '北岸的玄武岩拱门，柱状节理在贻贝和海藻间延伸至水下。',
        },
      },
      {
        slug: 'gwaneumdo',
        facts: { lat: 37.545, lng: 130.922, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Gwaneumdo', ko: '울릉도 관음도', ja: '鬱陵島・観音島', zh: '郁陵岛观音岛' },
        descriptions: {
          en: 'Sea caves and blue water at the north-east corner of Ulleungdo.',
          ko: '울릉도 북동쪽 끝에 있어요. 해식동굴과 푸른 물빛이 아름다워요.',
          ja: '鬱陵島の北東端にあり、海食洞と青い海が見どころです。',
          zh: '位于郁陵岛东北角，有海蚀洞和湛蓝海水。',
        },
      },
      {
        slug: 'ssangjeongcho',
        facts: { lat: 37.557, lng: 130.939, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Ssangjeongcho',
          ko: '울릉도 쌍정초',
          ja: '鬱陵島・双頂礁',
          zh: '郁陵岛双顶礁',
        },
        descriptions: {
          en: 'Offshore pinnacles marked by a beacon, where current draws schools of amberjack.',
          ko: '등표가 서 있는 외해의 수중 봉우리예요. 조류를 타고 부시리 떼가 모여요.',
          ja: '灯標の立つ沖の隠れ根で、流れに乗ってヒラマサの群れが集まります。',
          zh: '设有灯标的外海暗礁，水流引来成群的黄尾鰤。',
        },
      },
      {
        slug: 'wangdolcho',
        facts: { lat: 36.72, lng: 129.732, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Wangdolcho', ko: '왕돌초', ja: 'ワンドルチョ', zh: '王石礁' },
        descriptions: {
          en: 'A large submerged reef about 23 km off Hupo, where warm and cold currents meet.',
          ko: '후포에서 약 23km 떨어진 거대한 수중 암초로, 난류와 한류가 만나요.',
          ja: '厚浦の沖約23kmにある大きな暗礁で、暖流と寒流が出会います。',
          zh: '距厚浦约 23 公里的大型暗礁，暖流与寒流在此交汇。',
        },
      },
      {
        slug: 'naksannaegi',
        facts: { lat: 38.297, lng: 128.565, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Goseong Naksannaegi',
          ko: '고성 낙산내기',
          ja: '高城・ナクサンネギ',
          zh: '高城 Naksannaegi',
        },
        descriptions: {
          en: 'Granite canyons off Munam with plumose anemones and sea fans. The water is cold all year.',
          ko: '문암 앞의 화강암 협곡에 섬유세닐말미잘과 부채뿔산호가 자라요. 연중 수온이 낮아요.',
          ja: '文岩沖の花崗岩の谷にヒダベリイソギンチャクやヤギ類が育ちます。水温は一年中低めです。',
          zh: '文岩外海的花岗岩峡谷，长有高龄细指海葵和海扇，全年水温偏低。',
        },
      },
      {
        slug: 'stella-wreck',
        facts: { lat: 37.823, lng: 128.905, maxDepthM: 32, difficulty: 'advanced' },
        names: {
          en: 'Gangneung Stella Wreck',
          ko: '강릉 스텔라 난파선',
          ja: '江陵・ステラ号',
          zh: '江陵斯特拉号沉船',
        },
        descriptions: {
          en: 'A trawler sunk as an artificial reef in the underwater park off Gyeongpo.',
          ko: '경포 앞 해중공원에 인공어초로 가라앉힌 트롤 어선이에요.',
          ja: '鏡浦沖の海中公園に人工魚礁として沈められたトロール船です。',
          zh: '作为人工鱼礁沉放在镜浦外海海中公园的拖网渔船。',
        },
      },
      {
        slug: 'taejongdae',
        facts: { lat: 35.058, lng: 129.078, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Taejongdae Gamji Beach',
          ko: '태종대 감지해변',
          ja: '太宗台・カムジ海辺',
          zh: '太宗台甘池海边',
        },
        descriptions: {
          en: 'Busan’s usual shore dive for training, off a pebble beach. Visibility is often low.',
          ko: '부산의 대표적인 교육용 비치 포인트예요. 자갈 해변에서 입수하며 시야는 흐린 날이 많아요.',
          ja: '釜山の定番の講習用ビーチです。玉砂利の浜から入り、透明度は低い日が多めです。',
          zh: '釜山常用的训练岸潜点，从卵石滩入水，能见度通常较低。',
        },
      },
      {
        slug: 'namuseom',
        facts: { lat: 34.98, lng: 128.992, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Busan Namuseom',
          ko: '부산 나무섬',
          ja: '釜山・ナムソム（木島）',
          zh: '釜山木岛',
        },
        descriptions: {
          en: 'An uninhabited island off Dadaepo with rocky slopes, sea fans and nudibranchs.',
          ko: '다대포 앞의 무인도예요. 암반 경사에 산호류와 갯민숭달팽이가 살아요.',
          ja: '多大浦沖の無人島です。岩の斜面にヤギ類やウミウシが見られます。',
          zh: '多大浦外海的无人岛，岩坡上有海扇和海蛞蝓。',
        },
      },
      {
        slug: 'somaemuldo',
        facts: { lat: 34.621, lng: 128.549, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Somaemuldo', ko: '소매물도', ja: '小毎勿島', zh: '小每勿岛' },
        descriptions: {
          en: 'Cliffs and gullies around a lighthouse island in Hallyeohaesang National Park.',
          ko: '한려해상국립공원의 등대섬 주변으로 절벽과 바위 골이 이어져요.',
          ja: '閑麗海上国立公園の灯台島の周りに、断崖と岩の水路が続きます。',
          zh: '闲丽海上国立公园灯塔岛周围的峭壁与岩沟。',
        },
      },
      {
        slug: 'geomundo',
        facts: { lat: 34.006, lng: 127.325, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Geomundo', ko: '거문도', ja: 'コムンド（巨文島）', zh: '巨文岛' },
        descriptions: {
          en: 'Islands between Yeosu and Jeju where warm water brings soft coral and subtropical fish.',
          ko: '여수와 제주 사이의 섬으로, 난류 덕분에 연산호와 아열대 어종이 살아요.',
          ja: '麗水と済州島の間の島々で、暖流がソフトコーラルや南方系の魚を育てます。',
          zh: '位于丽水与济州之间，暖流带来软珊瑚和亚热带鱼类。',
        },
      },
    ],
  },
];
