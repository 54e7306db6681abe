import type { StarterSiteGroup } from './starterSite';

export const CHINA_AND_TAIWAN_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Asia/Taipei',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'green-island',
        facts: { lat: 22.656, lng: 121.473, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Green Island Shilang', ko: '뤼다오 스랑', ja: '緑島 石朗', zh: '绿岛石朗' },
        descriptions: {
          en: 'A shore dive over rich hard and soft coral in clear Kuroshio water, with an underwater postbox.',
          ko: '맑은 쿠로시오 바다에 경산호와 연산호가 풍성한 비치 포인트예요. 수중 우체통도 있어요.',
          ja: '澄んだ黒潮の海にサンゴが豊かなビーチポイントで、海底ポストもあります。',
          zh: '黑潮带来清澈海水，软硬珊瑚繁盛的岸潜点，还有一座海底邮筒。',
        },
      },
      {
        slug: 'dabaisha',
        facts: { lat: 22.638, lng: 121.492, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Green Island Dabaisha',
          ko: '뤼다오 다바이사',
          ja: '緑島 大白沙',
          zh: '绿岛大白沙',
        },
        descriptions: {
          en: 'Coral pinnacles rise from white sand off the south-west shore.',
          ko: '남서쪽 해안의 흰 모래밭에 산호 봉우리가 솟아 있어요.',
          ja: '南西岸の白砂からサンゴの根がそびえます。',
          zh: '西南岸的白沙上耸立着一座座珊瑚独立礁。',
        },
      },
      {
        slug: 'gunshuibi',
        facts: { lat: 22.628, lng: 121.508, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Green Island Shark Point',
          ko: '뤼다오 군수이비',
          ja: '緑島 滾水鼻',
          zh: '绿岛滚水鼻',
        },
        descriptions: {
          en: 'A deep dive in fierce current, where hammerheads pass in winter.',
          ko: '조류가 매우 센 깊은 포인트로, 겨울에 귀상어가 지나가요.',
          ja: '激しい流れの深場で、冬にハンマーヘッドが通ります。',
          zh: '水深流猛，冬季有锤头鲨经过。',
        },
      },
      {
        slug: 'houbihu',
        facts: { lat: 21.935, lng: 120.746, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Kenting Houbihu Outlet',
          ko: '컨딩 허우비후',
          ja: '墾丁 後壁湖出水口',
          zh: '垦丁后壁湖出水口',
        },
        descriptions: {
          en: 'Kenting’s most popular shore dive, with coral gullies and many reef fish.',
          ko: '컨딩에서 가장 인기 있는 비치 포인트로, 산호 골짜기에 물고기가 많아요.',
          ja: '墾丁で最も人気のビーチポイントで、サンゴの水路に魚が群れます。',
          zh: '垦丁最热门的岸潜点，珊瑚礁沟间鱼类众多。',
        },
      },
      {
        slug: 'hejie',
        facts: { lat: 21.956, lng: 120.71, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Kenting Hejie', ko: '컨딩 허제', ja: '墾丁 合界', zh: '垦丁合界' },
        descriptions: {
          en: 'A reef slope on the west coast that ends in sand and the ribs of an old wreck.',
          ko: '서해안의 산호 경사면이 모래밭과 오래된 난파선의 뼈대로 이어져요.',
          ja: '西海岸のリーフの斜面が、砂地と古い沈船の骨組みへ続きます。',
          zh: '西海岸的礁坡一直延伸到沙地和一艘旧沉船的骨架。',
        },
      },
      {
        slug: 'badai-wreck',
        facts: { lat: 22.023, lng: 121.548, maxDepthM: 35, difficulty: 'advanced' },
        names: {
          en: 'Orchid Island Badai Wreck',
          ko: '란위 바다이완 난파선',
          ja: '蘭嶼 八代湾沈船',
          zh: '兰屿八代湾沉船',
        },
        descriptions: {
          en: 'A freighter that sank in 1983, overgrown with coral in very clear water.',
          ko: '1983년에 침몰한 화물선이에요. 매우 맑은 물속에서 산호로 덮여 있어요.',
          ja: '1983年に沈んだ貨物船で、抜群の透明度の中でサンゴに覆われています。',
          zh: '1983 年沉没的货轮，海水极清，船身长满珊瑚。',
        },
      },
      {
        slug: 'vase-rock',
        facts: { lat: 22.356, lng: 120.381, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Xiaoliuqiu Vase Rock',
          ko: '샤오류추 화병암',
          ja: '小琉球 花瓶岩',
          zh: '小琉球花瓶岩',
        },
        descriptions: {
          en: 'A shallow reef where green turtles feed all year.',
          ko: '푸른바다거북이 일 년 내내 먹이를 먹는 얕은 리프예요.',
          ja: 'アオウミガメが一年中餌を食べに来る浅いリーフです。',
          zh: '浅水礁区，全年都有绿海龟觅食。',
        },
      },
      {
        slug: 'longdong',
        facts: { lat: 25.113, lng: 121.918, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Longdong Bay', ko: '룽둥만', ja: '龍洞湾', zh: '龙洞湾' },
        descriptions: {
          en: 'The summer training bay of Taipei’s divers, good for nudibranchs.',
          ko: '타이베이 다이버들이 여름에 교육하는 만으로, 갯민숭달팽이가 많아요.',
          ja: '台北のダイバーが夏に講習をする湾で、ウミウシが豊富です。',
          zh: '台北潜水员夏季训练的海湾，海蛞蝓种类丰富。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Shanghai',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'wuzhizhou',
        facts: { lat: 18.308, lng: 109.765, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Wuzhizhou Island', ko: '우즈저우섬', ja: '蜈支洲島', zh: '蜈支洲岛' },
        descriptions: {
          en: 'A resort island near Sanya with fringing coral and artificial reefs.',
          ko: '싼야 근처의 휴양 섬으로, 산호초와 인공어초가 있어요.',
          ja: '三亜近くのリゾート島で、裾礁と人工魚礁があります。',
          zh: '三亚附近的度假海岛，有岸礁和人工鱼礁。',
        },
      },
      {
        slug: 'fenjiezhou',
        facts: { lat: 18.577, lng: 110.197, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Fenjiezhou Island', ko: '펀제저우섬', ja: '分界洲島', zh: '分界洲岛' },
        descriptions: {
          en: 'An island off Lingshui with coral slopes and wrecks placed for divers.',
          ko: '링수이 앞의 섬으로, 산호 경사면과 다이빙용 난파선이 있어요.',
          ja: '陵水沖の島で、サンゴの斜面とダイバー向けの沈船があります。',
          zh: '陵水外海的小岛，有珊瑚坡和为潜水而沉放的船只。',
        },
      },
    ],
  },
  {
    timeZone: 'Asia/Shanghai',
    region: 'temperate_northern_pacific',
    sites: [
      {
        slug: 'lion-city',
        facts: { lat: 29.48, lng: 118.75, maxDepthM: 40, difficulty: 'advanced' },
        names: {
          en: 'Qiandao Lake Lion City',
          ko: '첸다오호 사자성',
          ja: '千島湖 獅城',
          zh: '千岛湖狮城',
        },
        descriptions: {
          en: 'A walled town flooded by a reservoir in 1959. The fresh water is cold, dark and silty.',
          ko: '1959년 저수지에 잠긴 성곽 도시예요. 민물이며 차갑고 어둡고 침전물이 많아요.',
          ja: '1959年にダム湖に沈んだ城郭都市です。淡水で冷たく暗く、泥が舞いやすい場所です。',
          zh: '1959 年因修建水库而淹没的古城，淡水、低温、昏暗且多淤泥。',
        },
      },
    ],
  },
];
