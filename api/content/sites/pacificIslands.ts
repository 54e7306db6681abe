import type { StarterSiteGroup } from './starterSite';

export const PACIFIC_ISLANDS_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Pacific/Palau',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'blue-corner',
        facts: { lat: 7.135, lng: 134.221, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Blue Corner', ko: '블루 코너', ja: 'ブルーコーナー', zh: '蓝角' },
        descriptions: {
          en: 'Divers hook in at the edge of a plateau to watch grey reef sharks, jacks and Napoleon wrasse in the current.',
          ko: '리프 끝에 조류걸이를 걸고 그레이 리프 상어와 잭피시, 나폴레옹피시를 지켜봐요.',
          ja: '棚の縁にカレントフックを掛け、流れの中のサメやギンガメアジ、ナポレオンを眺めます。',
          zh: '在台地边缘挂好流钩，观赏水流中的灰礁鲨、杰克鱼和苏眉。',
        },
      },
      {
        slug: 'palau-blue-holes',
        facts: { lat: 7.138, lng: 134.223, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Blue Holes', ko: '팔라우 블루홀', ja: 'パラオ ブルーホール', zh: '帕劳蓝洞' },
        descriptions: {
          en: 'Four holes in the reef top light one vast cavern next to Blue Corner.',
          ko: '리프 위 네 개의 구멍이 블루 코너 옆의 거대한 동굴을 비춰요.',
          ja: 'リーフの四つの穴から、ブルーコーナー隣の巨大な空洞に光が差します。',
          zh: '礁顶的四个洞口照亮蓝角旁的巨大洞厅。',
        },
      },
      {
        slug: 'german-channel',
        facts: { lat: 7.117, lng: 134.275, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'German Channel', ko: '저먼 채널', ja: 'ジャーマンチャネル', zh: '德国水道' },
        descriptions: {
          en: 'Mantas clean and feed at the mouth of a channel cut for phosphate boats.',
          ko: '인광석 운반선을 위해 뚫은 수로 입구에서 만타가 클리닝을 받고 먹이를 먹어요.',
          ja: 'リン鉱石運搬用に掘られた水路の入口で、マンタがクリーニングや捕食をします。',
          zh: '蝠鲼在为运磷矿而开凿的水道口清洁和觅食。',
        },
      },
      {
        slug: 'ulong-channel',
        facts: { lat: 7.284, lng: 134.245, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Ulong Channel', ko: '울롱 채널', ja: 'ウーロンチャネル', zh: '乌龙水道' },
        descriptions: {
          en: 'A drift on the incoming tide past sharks and a hill of lettuce coral.',
          ko: '밀물을 타고 상어와 양배추산호 언덕을 지나는 드리프트예요.',
          ja: '上げ潮に乗って、サメやキャベツコーラルの丘を巡るドリフトです。',
          zh: '乘涨潮放流，经过鲨鱼群和大片的莴苣珊瑚。',
        },
      },
      {
        slug: 'chandelier-cave',
        facts: { lat: 7.341, lng: 134.45, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Chandelier Cave',
          ko: '샹들리에 케이브',
          ja: 'シャンデリアケーブ',
          zh: '吊灯洞',
        },
        descriptions: {
          en: 'A shallow cave near Koror with stalactites and air chambers.',
          ko: '코로르 근처의 얕은 동굴로, 종유석과 공기층이 있어요.',
          ja: 'コロール近くの浅い洞窟で、鍾乳石とエアドームがあります。',
          zh: '科罗尔附近的浅水洞穴，有钟乳石和气室。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Chuuk',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'fujikawa-maru',
        facts: { lat: 7.344, lng: 151.884, maxDepthM: 34, difficulty: 'moderate' },
        names: { en: 'Fujikawa Maru', ko: '후지카와마루', ja: '富士川丸', zh: '富士川丸' },
        descriptions: {
          en: 'An aircraft transport sunk in Chuuk Lagoon in 1944, with fighter parts in its holds.',
          ko: '1944년 추크 석호에 침몰한 항공기 수송선으로, 화물칸에 전투기 부품이 남아 있어요.',
          ja: '1944年にチューク環礁で沈んだ航空機運搬船で、船倉に戦闘機の部品が残ります。',
          zh: '1944 年沉没于楚克潟湖的飞机运输船，货舱内留有战机部件。',
        },
      },
      {
        slug: 'shinkoku-maru',
        facts: { lat: 7.4, lng: 151.78, maxDepthM: 38, difficulty: 'moderate' },
        names: { en: 'Shinkoku Maru', ko: '신코쿠마루', ja: '神国丸', zh: '神国丸' },
        descriptions: {
          en: 'An upright oil tanker, among the most coral-covered wrecks of Chuuk.',
          ko: '바로 선 유조선으로, 추크에서 산호가 가장 풍성한 난파선 중 하나예요.',
          ja: '正立した油槽船で、チュークでも特にサンゴが豊かな沈船です。',
          zh: '直立的油轮，是楚克珊瑚最繁盛的沉船之一。',
        },
      },
      {
        slug: 'miil-channel',
        facts: { lat: 9.602, lng: 138.131, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'M’il Channel', ko: '밀 채널', ja: 'ミルチャネル', zh: '米尔水道' },
        descriptions: {
          en: 'A tidal channel in Yap with resident reef mantas.',
          ko: '만타가 상주하는 야프의 조류 수로예요.',
          ja: 'マンタが居着くヤップの水路です。',
          zh: '雅浦岛的潮汐水道，有常驻的蝠鲼。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Saipan',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'saipan-grotto',
        facts: { lat: 15.259, lng: 145.823, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Saipan Grotto',
          ko: '사이판 그로토',
          ja: 'サイパン グロット',
          zh: '塞班蓝洞',
        },
        descriptions: {
          en: 'A collapsed cave at the foot of over a hundred steps, with three blue exits to the ocean.',
          ko: '백여 개의 계단 아래 함몰 동굴로, 세 개의 푸른 출구가 바다로 이어져요.',
          ja: '百段を超える階段の下の洞窟で、三つの青い出口が外洋へ通じます。',
          zh: '百余级台阶下的塌陷洞穴，三个蓝色出口通向大海。',
        },
      },
      {
        slug: 'lau-lau',
        facts: { lat: 15.161, lng: 145.762, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Lau Lau Beach', ko: '라우라우 비치', ja: 'ラウラウビーチ', zh: '劳劳海滩' },
        descriptions: {
          en: 'A sheltered shore dive with a ball of scad and turtles.',
          ko: '전갱이 떼와 거북을 만나는 잔잔한 비치 포인트예요.',
          ja: 'アジ玉やウミガメに出会える穏やかなビーチです。',
          zh: '避风的岸潜点，有鲹鱼球和海龟。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Guam',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'tokai-maru',
        facts: { lat: 13.46, lng: 144.654, maxDepthM: 37, difficulty: 'advanced' },
        names: { en: 'Tokai Maru', ko: '도카이마루', ja: '東海丸', zh: '东海丸' },
        descriptions: {
          en: 'A Second World War freighter in Apra Harbor that rests against SMS Cormoran, a wreck of the First.',
          ko: '아프라항의 2차 대전 화물선으로, 1차 대전 난파선 코모란호와 맞닿아 있어요.',
          ja: 'アプラ港に沈む第二次大戦の貨物船で、第一次大戦の沈船コーモランと接しています。',
          zh: '阿普拉港内的二战货轮，紧靠着一战沉船鸬鹚号。',
        },
      },
      {
        slug: 'guam-blue-hole',
        facts: { lat: 13.436, lng: 144.627, maxDepthM: null, difficulty: 'advanced' },
        names: { en: 'Guam Blue Hole', ko: '괌 블루홀', ja: 'グアム ブルーホール', zh: '关岛蓝洞' },
        descriptions: {
          en: 'A shaft off Orote Peninsula whose opening looks like a heart from below.',
          ko: '오로테 반도 앞의 수직 굴로, 아래에서 보면 입구가 하트 모양이에요.',
          ja: 'オロテ半島沖の縦穴で、下から見上げると入口がハート形です。',
          zh: '奥罗特半岛外的竖洞，从下方看洞口呈心形。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Fiji',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'great-white-wall',
        facts: { lat: -16.8, lng: 179.9, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Great White Wall',
          ko: '그레이트 화이트 월',
          ja: 'グレートホワイトウォール',
          zh: '大白墙',
        },
        descriptions: {
          en: 'A wall in the Somosomo Strait that turns white when current opens its soft coral.',
          ko: '조류에 연산호가 피면 하얗게 변하는 소모소모 해협의 직벽이에요.',
          ja: '流れでソフトコーラルが開くと一面白くなる、ソモソモ海峡の壁です。',
          zh: '索莫索莫海峡的峭壁，软珊瑚随水流绽开时一片雪白。',
        },
      },
    ],
  },
  {
    timeZone: 'Pacific/Honolulu',
    region: 'eastern_indo_pacific',
    sites: [
      {
        slug: 'kona-manta',
        facts: { lat: 19.737, lng: -156.054, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Kona Manta Heaven',
          ko: '코나 만타 헤븐',
          ja: 'コナ マンタヘブン',
          zh: '科纳蝠鲼天堂',
        },
        descriptions: {
          en: 'At night, mantas feed on plankton in the beams of divers’ lights.',
          ko: '밤이면 다이버의 불빛에 모인 플랑크톤을 만타가 먹으러 와요.',
          ja: '夜、ライトに集まるプランクトンをマンタが食べに来ます。',
          zh: '夜间，蝠鲼在潜水灯的光束中捕食浮游生物。',
        },
      },
      {
        slug: 'molokini',
        facts: { lat: 20.632, lng: -156.496, maxDepthM: null, difficulty: 'easy' },
        names: {
          en: 'Molokini Crater',
          ko: '몰로키니 분화구',
          ja: 'モロキニクレーター',
          zh: '莫洛基尼火山口',
        },
        descriptions: {
          en: 'A half-sunken crater off Maui with a calm, very clear inner reef.',
          ko: '마우이 앞의 반쯤 잠긴 분화구로, 안쪽 리프는 잔잔하고 매우 맑아요.',
          ja: 'マウイ島沖の半分沈んだ火口で、内側は穏やかで透明度抜群です。',
          zh: '茂宜岛外半沉的火山口，内侧礁区平静而清澈。',
        },
      },
    ],
  },
];
