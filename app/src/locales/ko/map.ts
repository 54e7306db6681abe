import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  canvas: '포인트와 리조트 지도',
  kinds: {
    site: '포인트',
    resort: '리조트',
    dives: '내 다이빙',
  },
  lists: {
    visited: '다녀온 곳',
    wishList: '가고 싶은 곳',
  },
  cluster: '{{name}} 주변 {{total}}곳',
  samePosition: '이 위치의 장소 {{total}}곳',
  diveCount_other: '다이빙 {{count}}회',
  myPosition: '내 위치',
  locateMe: '내 위치 찾기',
  zoomIn: '확대',
  zoomOut: '축소',
  noDives: '포인트나 GPS 위치를 넣어 로그를 남기면 여기에 표시돼요.',
  unavailable: '이 버전의 앱에서는 지도를 볼 수 없어요.',
  list: {
    inView_other: '이 지역 {{total}}곳',
    matches_other: '전 세계 {{total}}곳',
    notLoaded: '아직 장소를 불러오지 않았어요',
    fromMe: '내 위치 기준',
    fromCenter: '지도 중심 기준',
    showMap: '지도 보기',
    emptyTitle: '장소를 찾지 못했어요',
    emptyHint: '지도를 축소하거나 옮겨 보세요.',
    filteredHint: '다른 이름으로 찾거나 필터를 줄여 보세요.',
    clearFilters: '필터 초기화',
  },
  add: {
    title: '장소 추가',
    siteHint: '나만 볼 수 있고 오프라인에서도 돼요.',
    resort: '내 리조트 등록',
    resortHint: '예약을 받으려는 운영자를 위한 메뉴예요.',
  },
  positionPicker: {
    title: '위치 선택',
    hint: '지도를 움직여 핀에 맞춰 주세요.',
    confirm: '이 위치로 선택',
  },
};
