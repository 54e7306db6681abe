import type { StarterSiteGroup } from './starterSite';

export const SUBTROPICAL_JAPAN_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Tokyo',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'kerama-turtle-reef',
        facts: { lat: 26.186, lng: 127.345, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Kerama Turtle Reef (Tokashiku)',
          ko: '케라마 거북 리프(도카시쿠)',
          ja: '慶良間 トカシク（ウミガメの礁）',
          zh: '庆良间海龟礁（渡嘉志久）',
        },
        descriptions: {
          en: 'A calm bay of Tokashiki Island where green turtles graze between white sand and coral.',
          ko: '도카시키섬의 잔잔한 만이에요. 흰 모래와 산호 사이에서 푸른바다거북이 먹이를 먹어요.',
          ja: '渡嘉敷島の穏やかな湾で、白砂とサンゴの間でアオウミガメが餌を食べています。',
          zh: '渡嘉敷岛的平静海湾，绿海龟在白沙与珊瑚间觅食。',
        },
      },
      {
        slug: 'nishibama',
        facts: { lat: 26.202, lng: 127.29, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Akajima Nishibama',
          ko: '아카지마 니시바마',
          ja: '阿嘉島 ニシバマ',
          zh: '阿嘉岛北滨',
        },
        descriptions: {
          en: 'Coral heads wrapped in glassfish, on white sand with garden eels.',
          ko: '정원장어가 사는 흰 모래밭 위 산호 바위를 글라스피시가 감싸요.',
          ja: 'ガーデンイールのすむ白砂に、スカシテンジクダイに包まれた根が点在します。',
          zh: '白沙地上有花园鳗，珊瑚礁被玻璃鱼群环绕。',
        },
      },
      {
        slug: 'ugan',
        facts: { lat: 26.243, lng: 127.337, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Zamami Ugan', ko: '자마미 우간', ja: '座間味 男岩', zh: '座间味男岩' },
        descriptions: {
          en: 'An exposed rock north-east of Zamami with walls, fusiliers and dogtooth tuna.',
          ko: '자마미 북동쪽의 외딴 바위예요. 직벽을 따라 퓨질리어와 개이빨다랑어가 다녀요.',
          ja: '座間味島北東の岩礁で、ドロップオフにグルクンやイソマグロが回ります。',
          zh: '座间味东北的孤岩，峭壁旁有乌尾鮗和裸狐鲣。',
        },
      },
      {
        slug: 'cape-maeda',
        facts: { lat: 26.444, lng: 127.773, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Cape Maeda Blue Cave',
          ko: '마에다곶 푸른 동굴',
          ja: '真栄田岬 青の洞窟',
          zh: '真荣田岬青之洞窟',
        },
        descriptions: {
          en: 'A shallow sea cave that glows blue, reached by steps from the cape. Busy in summer.',
          ko: '푸르게 빛나는 얕은 해식동굴이에요. 곶의 계단으로 내려가며 여름에는 붐벼요.',
          ja: '青く光る浅い海食洞で、岬の階段から入ります。夏は混み合います。',
          zh: '泛着蓝光的浅水海蚀洞，从岬角台阶下水，夏季人多。',
        },
      },
      {
        slug: 'sunabe',
        facts: { lat: 26.328, lng: 127.744, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Sunabe Seawall', ko: '스나베', ja: '砂辺', zh: '砂边' },
        descriptions: {
          en: 'Fields of soft coral a short swim from the seawall in Chatan.',
          ko: '자탄의 방파제에서 조금만 나가면 연산호 밭이 펼쳐져요.',
          ja: '北谷の防波堤からすぐの所にソフトコーラルの花畑が広がります。',
          zh: '从北谷的防波堤游出不远就是成片的软珊瑚。',
        },
      },
      {
        slug: 'manza-dream-hole',
        facts: { lat: 26.508, lng: 127.852, maxDepthM: 30, difficulty: 'advanced' },
        names: {
          en: 'Manza Dream Hole',
          ko: '만자 드림홀',
          ja: '万座ドリームホール',
          zh: '万座梦幻洞',
        },
        descriptions: {
          en: 'A vertical shaft in the reef top leads to a tunnel that opens on the wall behind a curtain of sweepers.',
          ko: '리프 위의 수직 굴로 내려가면 물고기 떼 너머 직벽으로 열리는 터널이 나와요.',
          ja: 'リーフの縦穴を降りると、ハタンポのカーテンの先でドロップオフへ抜けます。',
          zh: '从礁顶竖洞下潜，穿过单鳍鱼群的隧道通向峭壁。',
        },
      },
      {
        slug: 'gorilla-chop',
        facts: { lat: 26.636, lng: 127.883, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Gorilla Chop', ko: '고릴라 촙', ja: 'ゴリラチョップ', zh: '大猩猩岩' },
        descriptions: {
          en: 'A shallow beach in Motobu with coral and sand, sheltered from the winter north wind.',
          ko: '모토부의 얕은 비치예요. 산호와 모래밭이 있고 겨울 북풍에도 잔잔해요.',
          ja: '本部町の浅いビーチです。サンゴと砂地があり、冬の北風に強いポイントです。',
          zh: '本部町的浅水海滩，有珊瑚和沙地，冬季不受北风影响。',
        },
      },
      {
        slug: 'uss-emmons',
        facts: { lat: 26.735, lng: 128.025, maxDepthM: 45, difficulty: 'advanced' },
        names: { en: 'USS Emmons', ko: 'USS 에먼스', ja: 'USSエモンズ', zh: '埃蒙斯号沉船' },
        descriptions: {
          en: 'A destroyer minesweeper sunk in 1945 off Kouri Island. A deep dive in current, and a war grave.',
          ko: '1945년 고우리섬 앞에 침몰한 소해구축함이에요. 깊고 조류가 있으며 전몰자의 묘역이에요.',
          ja: '1945年に古宇利島沖で沈んだ掃海駆逐艦です。深く流れがあり、戦没者の眠る場所です。',
          zh: '1945 年沉没于古宇利岛外海的扫雷驱逐舰，水深流急，也是战争墓地。',
        },
      },
      {
        slug: 'manta-scramble',
        facts: { lat: 24.485, lng: 124.113, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Manta Scramble',
          ko: '만타 스크램블',
          ja: '川平石崎マンタスクランブル',
          zh: '川平石崎蝠鲼点',
        },
        descriptions: {
          en: 'Reef mantas circle the cleaning stations off Kabira, Ishigaki, most often from summer to autumn.',
          ko: '이시가키 가비라 앞의 클리닝 스테이션을 만타가 맴돌아요. 여름부터 가을이 가장 좋아요.',
          ja: '石垣島・川平沖のクリーニングステーションをマンタが旋回します。夏から秋が好機です。',
          zh: '蝠鲼在石垣岛川平外海的清洁站盘旋，夏秋两季最常见。',
        },
      },
      {
        slug: 'osaki-hanagoi',
        facts: { lat: 24.423, lng: 124.075, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Osaki Hanagoi Reef',
          ko: '오사키 하나고이 리프',
          ja: '大崎ハナゴイリーフ',
          zh: '大崎花鮨礁',
        },
        descriptions: {
          en: 'A gentle Ishigaki reef with purple anthias, where giant cuttlefish spawn in late winter.',
          ko: '보라색 안티아스가 많은 이시가키의 완만한 리프예요. 늦겨울에 대형 갑오징어가 산란해요.',
          ja: 'ハナゴイが群れる石垣島の穏やかなリーフで、冬の終わりにコブシメが産卵します。',
          zh: '石垣岛的平缓礁区，紫色花鮨成群，冬末有白斑乌贼产卵。',
        },
      },
      {
        slug: 'toriike',
        facts: { lat: 24.824, lng: 125.136, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Toriike', ko: '도리이케', ja: '通り池', zh: '通池' },
        descriptions: {
          en: 'A huge arch leads from the sea into a pond on Shimoji Island, where the water changes colour with depth.',
          ko: '바다에서 거대한 아치를 지나면 시모지섬의 연못으로 이어지고, 수심에 따라 물빛이 바뀌어요.',
          ja: '海から巨大なアーチをくぐると下地島の池に出ます。水深によって水の色が変わります。',
          zh: '从海中穿过巨大拱门可到达下地岛的水池，水色随深度变化。',
        },
      },
      {
        slug: 'antonio-gaudi',
        facts: { lat: 24.82, lng: 125.138, maxDepthM: 35, difficulty: 'advanced' },
        names: {
          en: 'Antonio Gaudi',
          ko: '안토니오 가우디',
          ja: 'アントニオガウディ',
          zh: '安东尼奥·高迪',
        },
        descriptions: {
          en: 'Stacked limestone arches off Shimoji Island, named after the architect.',
          ko: '시모지섬 앞에 석회암 아치가 겹겹이 이어져 건축가의 이름이 붙었어요.',
          ja: '下地島沖に石灰岩のアーチが幾重にも重なり、建築家の名が付いています。',
          zh: '下地岛外层层叠叠的石灰岩拱门，以建筑师的名字命名。',
        },
      },
      {
        slug: 'devils-palace',
        facts: { lat: 24.818, lng: 125.14, maxDepthM: 25, difficulty: 'advanced' },
        names: { en: 'Devil’s Palace', ko: '마왕의 궁전', ja: '魔王の宮殿', zh: '魔王宫殿' },
        descriptions: {
          en: 'A chain of dark chambers, one of them lit by a single shaft of sunlight.',
          ko: '어두운 방이 이어지는 동굴로, 한 곳에는 한 줄기 햇빛이 내려와요.',
          ja: '暗い部屋が連なる洞窟で、その一つに一筋の光が差し込みます。',
          zh: '一连串幽暗的洞室，其中一间有一束阳光射入。',
        },
      },
      {
        slug: 'nakanoshima-channel',
        facts: { lat: 24.812, lng: 125.143, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Nakanoshima Channel',
          ko: '나카노시마 채널',
          ja: '中の島チャネル',
          zh: '中之岛水道',
        },
        descriptions: {
          en: 'Shallow, sunlit cracks in the reef, an easy introduction to Miyako’s terrain.',
          ko: '햇빛이 드는 얕은 수로로, 미야코의 지형 다이빙을 쉽게 맛볼 수 있어요.',
          ja: '光が差す浅い水路で、宮古島の地形ダイビングの入門に向きます。',
          zh: '阳光洒落的浅水礁缝，适合初次体验宫古岛地形潜水。',
        },
      },
      {
        slug: 'yonaguni-monument',
        facts: { lat: 24.435, lng: 123.011, maxDepthM: 27, difficulty: 'advanced' },
        names: {
          en: 'Yonaguni Monument',
          ko: '요나구니 해저 지형',
          ja: '与那国島 海底地形',
          zh: '与那国海底地形',
        },
        descriptions: {
          en: 'Giant sandstone terraces with straight edges, often swept by current.',
          ko: '모서리가 반듯한 거대한 사암 계단 지형이에요. 조류가 자주 흘러요.',
          ja: '直線的な縁を持つ巨大な砂岩のテラスで、流れがよく入ります。',
          zh: '棱角笔直的巨大砂岩阶地，常有水流。',
        },
      },
      {
        slug: 'irizaki',
        facts: { lat: 24.448, lng: 122.928, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Yonaguni Irizaki',
          ko: '요나구니 이리자키',
          ja: '与那国島 西崎',
          zh: '与那国岛西崎',
        },
        descriptions: {
          en: 'Blue-water drifts off Japan’s westernmost cape, for hammerhead schools in winter.',
          ko: '일본 최서단 곶 앞의 블루워터 드리프트예요. 겨울에 귀상어 떼를 찾아요.',
          ja: '日本最西端の岬沖でのブルーウォータードリフトです。冬はハンマーヘッドの群れを狙います。',
          zh: '日本最西端海岬外的蓝水放流，冬季可寻锤头鲨群。',
        },
      },
      {
        slug: 'maguro-ana',
        facts: { lat: 27.497, lng: 142.215, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Ogasawara Tuna Hole',
          ko: '오가사와라 마구로아나',
          ja: '小笠原 嫁島マグロ穴',
          zh: '小笠原金枪鱼洞',
        },
        descriptions: {
          en: 'Dogtooth tuna circle inside an arch at Yomejima in summer.',
          ko: '여름이면 요메지마의 아치 안을 개이빨다랑어 떼가 맴돌아요.',
          ja: '夏になると嫁島のアーチの中をイソマグロの群れが回ります。',
          zh: '夏季，成群的裸狐鲣在嫁岛的拱洞中盘旋。',
        },
      },
    ],
  },
];
