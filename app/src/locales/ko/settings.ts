import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  guestHint: '로그인하면 설정이 모든 기기에 적용돼요.',
  editProfile: '프로필 편집',
  privacy: '개인정보',
  blockedMembers: '차단한 회원',
  deleteAccount: '계정 삭제',
  display: {
    title: '화면',
    language: '언어',
    theme: '테마',
    units: '단위',
  },
  themes: {
    system: '시스템',
    light: '라이트',
    dark: '다크',
  },
  units: {
    metric: '미터 (m, °C)',
    imperial: '피트 (ft, °F)',
  },
  menu: {
    title: '하단 메뉴',
    hint: '기능을 {{min}}~{{max}}개 고르고 끌어서 순서를 정하세요. 첫 번째가 홈이고, 프로필은 항상 마지막이에요.',
    full: '메뉴가 가득 찼어요. 다른 기능을 넣으려면 하나를 꺼 주세요.',
    addMore_other: '기능을 {{count}}개 더 켜면 이 메뉴가 적용돼요.',
    moveUp: '{{label}} 위로 이동',
    moveDown: '{{label}} 아래로 이동',
  },
  notifications: {
    likes: '좋아요',
    comments: '댓글과 멘션',
    follows: '새 팔로워',
    messages: '메시지',
    bookings: '예약과 교육',
    dives: '공유받은 다이빙',
  },
  credits: {
    title: '크레딧 및 라이선스',
    contentTitle: '기본 콘텐츠',
    content:
      '기본 가이드, 생물 목록, 포인트 설명과 번역은 언어 모델이 작성했으며 다이빙 전문가의 검토를 거치지 않았어요. 교육, 브리핑, 의학적 조언을 대신할 수 없어요.',
    sourcesTitle: '지도, 글꼴, 아이콘',
    openStreetMap: '지도 데이터 © OpenStreetMap 기여자, Open Database License',
    naturalEarth: '해안선과 국경, 퍼블릭 도메인',
    pretendard: '글꼴 © 길형진, SIL Open Font License 1.1',
    icons: '아이콘: Pictogrammers, Apache License 2.0',
    librariesTitle: '오픈소스 라이브러리',
    tagline: '나의 로그, 버디, 그리고 다음 다이빙 여행.',
  },
};
