import type { ColumnField } from './columnFields';

/** These head either the entry time or the duration. The column's values decide. */
export const AMBIGUOUS_TIME_NAMES =
  'time 시간 時間 时间 zeit tid temps divetime 잠수시간 다이빙시간 潜水時間 潜水时间 潛水時間';

/** With one of these in brackets, "Temp" is not the water's and "Depth" not the maximum. */
export const OTHER_MEASUREMENT_QUALIFIERS =
  'air surface planned stop 기온 수면 気温 气温 水面'.split(' ');

/**
 * The headers of each field, compared without case, spaces, punctuation or units. If a file has
 * several, the one that is listed first wins: the site before the town, the runtime before the
 * bottom time.
 */
export const HEADER_NAMES: Record<ColumnField, string[]> = {
  diveNo: [
    'divenumber diveno dive# divenr divenum lognumber logno log#',
    '로그번호 로그no 다이빙번호 다이브번호 다이빙횟수 회차 로그수 번호 순번 횟수',
    'ダイブ番号 ダイブナンバー ダイブno ログ番号 累計本数 経験本数 本数 番号',
    '潜水编号 潜水次数 潜次 潛次 编号 編號 序号 瓶数',
    'tauchgangnr tgnr number nummer no nr #nr # dive',
  ],
  date: [
    'divedate date datetime date&time dateandtime startdate startdatetime dateofdive entrydate',
    '날짜 일자 다이빙날짜 다이빙일자 다이빙일 잠수일 잠수일자 입수일 일시 입수일시 다이빙일시 년월일',
    '日付 潜水日 ダイビング日 ダイブ日 年月日 日時 潜水日時 日にち',
    '日期 潜水日期 潛水日期 日期时间',
    'datum fecha data timestamp',
  ],
  entryTime: [
    'entrytime timein intime starttime divestart timeofday',
    '입수시간 입수시각 입수 시작시간 시작시각 시각',
    'エントリー時刻 エントリー時間 エントリータイム 開始時刻 開始時間 潜水開始時刻 潜水開始時間 潜降時刻 入水時刻 入水時間 in時間 in時刻 時刻',
    '入水时间 下水时间 下水時間 开始时间',
    'einstiegszeit einstieg startzeit uhrzeit heure hora ora',
    'start entry in en エントリー 開始 入水',
    AMBIGUOUS_TIME_NAMES,
  ],
  exitTime: [
    'exittime timeout outtime endtime 출수시간 출수시각 출수 종료시간 종료시각',
    'エキジット時刻 エキジット時間 エグジット時刻 エグジット時間 終了時刻 終了時間 浮上時刻 out時間 out時刻',
    '出水时间 出水時間 结束时间 end exit out ex エキジット 終了 出水',
  ],
  duration: [
    'runtime duration diveduration totaldivetime divelength divetime bottomtime bottommin maxtime',
    'timeunderwater underwatertime totaltime minutes mins length bt abt',
    '잠수시간 다이빙시간 다이브타임 다이빙타임 바텀타임 소요시간 수중시간',
    '潜水時間 ダイブタイム ダイブ時間 ダイビング時間 ボトムタイム',
    '潜水时长 潜水时间 潛水時間 潛水時長 时长 持续时间 水下时间 水底时间',
    'tauchzeit dauer durée duración tiempodefondo durata duur dyktid',
  ],
  maxDepth: [
    'maxdepth maximumdepth depthmax greatestdepth 최대수심 최고수심 최대깊이 수심최대',
    '最大水深 最大深度 水深最大 深度最大 maxtiefe maximaletiefe',
    'profondeurmax profmax profundidadmáxima profundidadmáx profonditàmax profonditàmassima',
    'depth deep 수심 깊이 水深 深度 深さ tiefe profondeur profundidad profondità diepte maxdjup djup',
  ],
  avgDepth: [
    'avgdepth averagedepth avedepth meandepth depthavg 평균수심 평균깊이 수심평균',
    '平均水深 平均深度 水深平均 深度平均 mittleretiefe durchschnittstiefe',
  ],
  waterTemp: [
    'minwatertemp minwatertemperature mintemp tempmin mintemperature lowtemp templow lowesttemperature',
    'bottomtemp bottomtemperature depthtemperature depthtemp watertempmaxdepth',
    '최저수온 바닥수온 最低水温 水底水温 水底温度',
    'watertemp watertemperature 수온 물온도 온도수온 温度水温 水温 水溫 wassertemperatur wassertemp',
    'températureeau tempeau temperaturadelagua temperaturaacqua',
    'temp temperature temperatur temperatura 온도 温度',
  ],
  visibility: [
    'visibility vis viz 시야 수중시야 시정 透明度 透視度 視界 能见度 能見度 sicht sichtweite visibilité',
  ],
  place: [
    'divesite divesitename sitename site divespot spottitle spotname spot divepoint pointname point place placename',
    '포인트 다이빙포인트 다이브포인트 포인트명 사이트 다이브사이트',
    'ポイント ポイント名 ダイブポイント ダイビングポイント ダイブサイト スポット',
    '潜点 潛點 潜点名称 潜水点 潜水地点 潛水地點 tauchplatz dykplats duikplaats sito',
    'location divelocation 장소 다이빙장소 위치 場所 潜水地 潜水場所 地点 地點 位置 ort lieu lugar 지역 エリア title',
  ],
  lat: ['latitude lat spotlatitude sitelatitude gpslatitude 위도 緯度 纬度'],
  lng: ['longitude lng lon long spotlongitude sitelongitude gpslongitude 경도 経度 经度 經度'],
  position: ['gps coordinates gpscoordinates position 좌표 座標 坐标'],
  buddies: [
    'buddy buddies divebuddy divebuddies buddyname partner divepartner divebuddy/instructor buddy/guide',
    '버디 버디/가이드 동행 バディ バディー 同行者 潜伴 潛伴 tauchpartner binôme compañero compagno',
  ],
  guide: [
    'divemaster diveguide guide instructor 가이드 강사 ガイド インストラクター 潜导 导潜 教练',
  ],
  tankSize: [
    'tanksize tankvolume cylindersize cylindervolume tankcapacity 탱크용량 탱크크기',
    'タンク容量 タンクサイズ 气瓶容量 气瓶容积 flaschengröße tank cylinder 탱크 공기통 タンク 气瓶',
  ],
  o2: [
    'o2 o2percent oxygen fo2 nitrox ean eanx gas gasmix gastype tankgas mix',
    '산소 산소농도 나이트록스 기체 酸素 酸素濃度 ガス 氧气 氧含量 氧浓度 气体',
  ],
  he: ['he hepercent helium fhe 헬륨 ヘリウム 氦气'],
  startPressure: [
    'startpressure startingpressure pressurestart pressurein tankin airin gasin airstart startair press start',
    '시작압력 시작압 입수압력 시작잔압 시작공기 시작공기량 공기in 開始圧 開始圧力 開始残圧 初期圧',
    '起始压力 开始压力 初始压力 开始气压 起始气压 入水气压 anfangsdruck startdruck druckanfang',
  ],
  endPressure: [
    'endpressure endingpressure pressureend pressureout tankout airout gasout airend endair prese end',
    '종료압력 종료압 출수압력 종료잔압 종료공기 종료공기량 공기out 잔압 終了圧 終了圧力 終了残圧 残圧',
    '结束压力 结束气压 出水气压 剩余压力 残压 enddruck druckende',
  ],
  tanks: ['ballons tanks'],
  weight: ['weight weights ballast lead 웨이트 납 ウェイト ウエイト 配重 blei gewicht lestage'],
  suit: [
    'suit suitname divesuit exposuresuit wetsuit suittype 슈트 수트 잠수복 スーツ 潜水服 防寒衣 湿衣 anzug',
  ],
  equipment: ['equipment gear usedequip 장비 器材 機材 装備 装备 ausrüstung'],
  diveType: [
    'divetype entrytype entry type 다이빙유형 다이빙종류 다이빙형태 입수방법 유형',
    'ダイブタイプ ダイビングスタイル エントリー方法 エントリー スタイル 潜水类型 入水方式 类型',
  ],
  current: ['current uwcurrent 조류 流れ 潮流 水流 strömung'],
  tags: ['tags divetags tag 태그 タグ 标签'],
  rating: ['rating stars 평점 별점 만족도 評価 评分 bewertung'],
  trip: ['trip tripname 여행 투어 旅行 ツアー トリップ 行程'],
  resort: [
    'resort resortname divecenter divecentre diveoperator diveshop operator shop',
    '리조트 다이브센터 다이빙샵 샵 リゾート ショップ ダイブショップ 潜店 潛店 tauchbasis',
  ],
  computer: [
    'divecomputer computer product computermodel 다이브컴퓨터 컴퓨터 ダイブコンピューター ダイコン 潜水电脑 潜水电脑表',
  ],
  notes: [
    'notes note divenotes comments comment remarks memo description 메모 노트 비고 특이사항 후기',
    'メモ ノート 備考 コメント 感想 备注 備註 笔记 notizen bemerkungen kommentar commentaires notas',
  ],
  profile: ['diveprofiledata'],
};
