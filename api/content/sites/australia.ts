import type { StarterSiteGroup } from './starterSite';

export const AUSTRALIA_SITES: StarterSiteGroup[] = [
  {
    timeZone: 'Australia/Brisbane',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'cod-hole',
        facts: { lat: -14.665, lng: 145.664, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Cod Hole', ko: '코드 홀', ja: 'コッドホール', zh: '鳕鱼洞' },
        descriptions: {
          en: 'Giant potato cod come close to divers at the top of the Ribbon Reefs.',
          ko: '리본 리프 북단에서 거대한 포테이토 그루퍼가 다이버에게 다가와요.',
          ja: 'リボンリーフ北端で、巨大なポテトコッドがダイバーに寄ってきます。',
          zh: '在丝带礁北端，巨大的蓝身大斑石斑鱼会主动靠近潜水员。',
        },
      },
      {
        slug: 'steves-bommie',
        facts: { lat: -15.501, lng: 145.787, maxDepthM: null, difficulty: 'moderate' },
        names: {
          en: 'Steve’s Bommie',
          ko: '스티브스 보미',
          ja: 'スティーブズボミー',
          zh: '史蒂夫珊瑚柱',
        },
        descriptions: {
          en: 'A single coral tower wrapped in snappers, anthias and small camouflaged life.',
          ko: '스내퍼와 안티아스, 위장한 작은 생물이 가득한 산호 탑이에요.',
          ja: 'フエダイやハナダイ、擬態する小さな生き物に包まれたサンゴの塔です。',
          zh: '一座独立的珊瑚塔，笛鲷、花鮨和善于伪装的小生物遍布。',
        },
      },
      {
        slug: 'osprey-north-horn',
        facts: { lat: -13.802, lng: 146.546, maxDepthM: null, difficulty: 'advanced' },
        names: {
          en: 'Osprey Reef North Horn',
          ko: '오스프리 리프 노스 혼',
          ja: 'オスプレイリーフ ノースホーン',
          zh: '鱼鹰礁北角',
        },
        descriptions: {
          en: 'A Coral Sea atoll’s northern tip, with grey reef and silvertip sharks above a very deep wall.',
          ko: '산호해 환초의 북단으로, 깊은 직벽 위에 그레이 리프와 실버팁 상어가 다녀요.',
          ja: 'コーラルシーの環礁の北端で、深い壁の上をサメが回遊します。',
          zh: '珊瑚海环礁的北端，深壁上方有灰礁鲨和白边真鲨。',
        },
      },
      {
        slug: 'norman-reef',
        facts: { lat: -16.425, lng: 145.992, maxDepthM: null, difficulty: 'easy' },
        names: { en: 'Norman Reef', ko: '노먼 리프', ja: 'ノーマンリーフ', zh: '诺曼礁' },
        descriptions: {
          en: 'An outer reef within a day trip of Cairns, with giant clams and Napoleon wrasse.',
          ko: '케언스에서 당일로 가는 외곽 리프로, 대왕조개와 나폴레옹피시가 있어요.',
          ja: 'ケアンズから日帰りできるアウターリーフで、オオシャコガイやナポレオンが見られます。',
          zh: '从凯恩斯可当日往返的外堡礁，有砗磲和苏眉。',
        },
      },
      {
        slug: 'yongala',
        facts: { lat: -19.304, lng: 147.622, maxDepthM: 30, difficulty: 'advanced' },
        names: { en: 'SS Yongala', ko: '용갈라 난파선', ja: 'ヨンガラ号', zh: '扬加拉号沉船' },
        descriptions: {
          en: 'A steamer lost in a cyclone in 1911, alive with rays, sea snakes and giant groupers. Entry is forbidden.',
          ko: '1911년 사이클론에 침몰한 증기선이에요. 가오리와 바다뱀, 대형 그루퍼가 살고 내부 진입은 금지예요.',
          ja: '1911年にサイクロンで沈んだ汽船です。エイやウミヘビ、タマカイがすみ、船内は立入禁止です。',
          zh: '1911 年在气旋中沉没的汽船，魟鱼、海蛇和巨石斑云集，禁止进入船体。',
        },
      },
    ],
  },
  {
    timeZone: 'Australia/Perth',
    region: 'central_indo_pacific',
    sites: [
      {
        slug: 'navy-pier',
        facts: { lat: -21.817, lng: 114.191, maxDepthM: 15, difficulty: 'moderate' },
        names: {
          en: 'Exmouth Navy Pier',
          ko: '엑스마우스 네이비 피어',
          ja: 'エクスマウス ネイビーピア',
          zh: '埃克斯茅斯海军码头',
        },
        descriptions: {
          en: 'A working pier packed with fish and wobbegongs, dived at slack tide with a licensed operator.',
          ko: '물고기와 워베공이 가득한 군용 부두예요. 허가받은 업체와 정조 때만 들어가요.',
          ja: '魚とオオセでいっぱいの現役の桟橋です。認可業者と潮止まりに潜ります。',
          zh: '仍在使用的码头下鱼群和须鲨密集，须在平潮时随持证潜店下潜。',
        },
      },
    ],
  },
  {
    timeZone: 'Australia/Sydney',
    region: 'temperate_australasia',
    sites: [
      {
        slug: 'julian-rocks',
        facts: { lat: -28.611, lng: 153.629, maxDepthM: null, difficulty: 'moderate' },
        names: { en: 'Julian Rocks', ko: '줄리언 록스', ja: 'ジュリアンロックス', zh: '朱利安岩' },
        descriptions: {
          en: 'Leopard sharks in summer and grey nurse sharks in winter, minutes from Byron Bay.',
          ko: '바이런베이에서 몇 분 거리로, 여름에는 레오파드 상어, 겨울에는 그레이 너스 상어가 와요.',
          ja: 'バイロンベイから数分で、夏はトラフザメ、冬はシロワニが見られます。',
          zh: '距拜伦湾几分钟，夏季有豹纹鲨，冬季有沙虎鲨。',
        },
      },
      {
        slug: 'fish-rock',
        facts: { lat: -30.94, lng: 153.101, maxDepthM: 24, difficulty: 'advanced' },
        names: {
          en: 'Fish Rock Cave',
          ko: '피시 록 케이브',
          ja: 'フィッシュロックケーブ',
          zh: '鱼岩洞',
        },
        descriptions: {
          en: 'A 125 m cave through an islet off South West Rocks, with grey nurse sharks at its mouth.',
          ko: '사우스웨스트록스 앞 바위섬을 관통하는 125m 동굴로, 입구에 그레이 너스 상어가 있어요.',
          ja: 'サウスウェストロックス沖の岩を貫く125mの洞窟で、入口にシロワニが集まります。',
          zh: '贯穿西南岩外小岛的 125 米洞穴，洞口有沙虎鲨。',
        },
      },
    ],
  },
];
