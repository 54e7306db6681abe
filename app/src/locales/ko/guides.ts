import type { guides as english } from '../en/guides';
import type { Translation } from '../translation';

export const guides: Translation<typeof english> = {
  categories: {
    safety: '안전',
    equipment: '장비',
    skills: '스킬',
    marine_environment: '해양 환경',
  },
  fallbackBadge: '영어로만 제공',
  addBookmark: '북마크',
  removeBookmark: '북마크 해제',
  disclaimer: '가이드는 복습용이에요. 정식 교육, 다이빙 브리핑, 의사의 진료를 대신하지 않아요.',
  chooseTitle: '읽을 글을 고르세요',
  chooseHint: '가이드는 기기에 저장되어 배 위에서도 읽을 수 있어요.',
};
