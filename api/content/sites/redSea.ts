import type { StarterSiteGroup } from './starterSite';

export const RED_SEA_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Africa/Cairo',
    region: 'western_indo_pacific',
    sites: [
      {
        slug: 'thistlegorm',
        facts: { lat: 27.814, lng: 33.921, maxDepthM: 32, difficulty: 'advanced' },
        names: {
          en: 'SS Thistlegorm',
          ko: '시슬곰 난파선',
          ja: 'シスルゴーム号',
          zh: '蓝蓟花号沉船',
        },
        descriptions: {
          en: 'A British supply ship bombed in 1941. Its holds still carry motorcycles and trucks.',
          ko: '1941년 폭격으로 침몰한 영국 보급선이에요. 화물칸에 오토바이와 트럭이 그대로 있어요.',
          ja: '1941年に爆撃で沈んだ英国の輸送船です。船倉にバイクやトラックが残ります。',
          zh: '1941 年被炸沉的英国补给船，货舱里仍装着摩托车和卡车。',
        },
      },
      {
        slug: 'yolanda-reef',
        facts: { lat: 27.725, lng: 34.257, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Shark and Yolanda Reef',
          ko: '샤크 & 욜란다 리프',
          ja: 'シャーク＆ヨランダリーフ',
          zh: '鲨鱼礁与约兰达礁',
        },
        descriptions: {
          en: 'Two pinnacles at the tip of Ras Mohammed, with summer schools and a spilled cargo of bathroom fittings.',
          ko: '라스 모하메드 끝의 두 봉우리예요. 여름에 물고기 떼가 모이고 난파선의 욕실 자재가 흩어져 있어요.',
          ja: 'ラス・モハメッド先端の二つの根です。夏は魚が群れ、沈船の積み荷の便器が散らばります。',
          zh: '穆罕默德角尖端的两座礁峰，夏季鱼群聚集，散落着沉船运载的卫浴用品。',
        },
      },
      {
        slug: 'jackson-reef',
        facts: { lat: 28.007, lng: 34.472, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Jackson Reef', ko: '잭슨 리프', ja: 'ジャクソンリーフ', zh: '杰克逊礁' },
        descriptions: {
          en: 'The northernmost reef of the Straits of Tiran, with coral gardens and drift along its walls.',
          ko: '티란 해협 최북단 리프로, 산호 정원과 직벽 드리프트를 즐겨요.',
          ja: 'ティラン海峡最北のリーフで、サンゴの庭と壁沿いのドリフトが楽しめます。',
          zh: '蒂朗海峡最北的礁盘，有珊瑚花园，可沿峭壁放流。',
        },
      },
      {
        slug: 'dahab-blue-hole',
        facts: { lat: 28.572, lng: 34.537, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Dahab Blue Hole',
          ko: '다합 블루홀',
          ja: 'ダハブ ブルーホール',
          zh: '达哈卜蓝洞',
        },
        descriptions: {
          en: 'A sinkhole beside the shore. Recreational divers follow the outer wall; the deep arch is for technical divers only.',
          ko: '해안 바로 옆의 싱크홀이에요. 레크리에이션 다이버는 바깥 직벽을 따라가고, 깊은 아치는 테크니컬 다이버 전용이에요.',
          ja: '岸のすぐ脇の縦穴です。レジャーでは外壁沿いを潜り、深いアーチはテクニカルダイバー専用です。',
          zh: '紧邻岸边的落水洞。休闲潜水沿外壁进行，深处的拱门仅限技术潜水员。',
        },
      },
      {
        slug: 'dahab-canyon',
        facts: { lat: 28.555, lng: 34.521, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Dahab Canyon', ko: '다합 캐니언', ja: 'ダハブ キャニオン', zh: '达哈卜峡谷' },
        descriptions: {
          en: 'A narrow rift in the seabed, entered from a sandy lagoon.',
          ko: '모래 석호에서 출발해 해저의 좁은 균열로 내려가요.',
          ja: '砂地のラグーンから、海底の細い裂け目へ降りていきます。',
          zh: '从沙质潟湖出发，进入海床上的狭窄裂谷。',
        },
      },
      {
        slug: 'giannis-d',
        facts: { lat: 27.577, lng: 33.924, maxDepthM: 24, difficulty: 'moderate' },
        names: { en: 'Giannis D', ko: '야니스 D', ja: 'ジャニスD', zh: '吉安尼斯 D 号沉船' },
        descriptions: {
          en: 'A freighter that struck Abu Nuhas in 1983. Its tilted stern is a favourite of photographers.',
          ko: '1983년 아부 누하스에 좌초한 화물선으로, 기울어진 선미가 촬영 명소예요.',
          ja: '1983年にアブ・ヌハスで座礁した貨物船で、傾いた船尾が撮影の名所です。',
          zh: '1983 年在阿布努哈斯触礁的货轮，倾斜的船尾深受摄影师喜爱。',
        },
      },
      {
        slug: 'elphinstone',
        facts: { lat: 25.309, lng: 34.86, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Elphinstone Reef',
          ko: '엘핀스톤 리프',
          ja: 'エルフィンストーンリーフ',
          zh: '埃尔芬斯通礁',
        },
        descriptions: {
          en: 'A narrow offshore reef with sheer walls, known for oceanic whitetips in autumn.',
          ko: '직벽으로 된 좁은 외해 리프로, 가을의 장완흉상어로 유명해요.',
          ja: '切り立った細長い沖のリーフで、秋のヨゴレザメで知られます。',
          zh: '峭壁环绕的狭长外海礁，以秋季的远洋白鳍鲨闻名。',
        },
      },
      {
        slug: 'big-brother',
        facts: { lat: 26.314, lng: 34.844, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Big Brother Island',
          ko: '빅 브라더섬',
          ja: 'ビッグブラザー島',
          zh: '大兄弟岛',
        },
        descriptions: {
          en: 'A remote lighthouse island with two wrecks, soft coral walls and pelagic sharks.',
          ko: '난파선 두 척과 연산호 직벽, 원양 상어가 있는 외딴 등대섬이에요.',
          ja: '二隻の沈船とソフトコーラルの壁、外洋性のサメが見られる灯台の孤島です。',
          zh: '偏远的灯塔岛，有两艘沉船、软珊瑚峭壁和远洋鲨鱼。',
        },
      },
      {
        slug: 'daedalus',
        facts: { lat: 24.932, lng: 35.87, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Daedalus Reef',
          ko: '다이달로스 리프',
          ja: 'デダラスリーフ',
          zh: '代达罗斯礁',
        },
        descriptions: {
          en: 'A reef in the middle of the Red Sea where hammerheads school in summer.',
          ko: '여름에 귀상어가 무리 짓는 홍해 한가운데의 리프예요.',
          ja: '夏にハンマーヘッドが群れる、紅海の真ん中のリーフです。',
          zh: '位于红海中央，夏季有锤头鲨成群。',
        },
      },
      {
        slug: 'abu-dabbab',
        facts: { lat: 25.338, lng: 34.74, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Marsa Abu Dabbab',
          ko: '마르사 아부 다밥',
          ja: 'マルサ・アブダバブ',
          zh: '阿布达巴布湾',
        },
        descriptions: {
          en: 'A seagrass bay with large green turtles and, with luck, a dugong.',
          ko: '큰 푸른바다거북이 사는 해초 만으로, 운이 좋으면 듀공도 만나요.',
          ja: '大きなアオウミガメがすむ海草の湾で、運が良ければジュゴンにも会えます。',
          zh: '海草湾里有大型绿海龟，运气好还能遇见儒艮。',
        },
      },
    ],
  },
];
