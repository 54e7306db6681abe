import type { stamps as english } from '../en/stamps';
import type { Translation } from '../translation';

export const stamps: Translation<typeof english> = {
  earningHint: '새로운 포인트, 리조트, 로그 달성마다 스탬프를 모아 보세요.',
  sections: {
    milestones: '로그 달성',
    earned: '다녀온 곳',
    wishList: '가고 싶은 곳',
    nearby: '근처에서 모을 수 있어요',
  },
  kinds: {
    dive_milestone: '{{diveCount}}로그',
    site_visit: '포인트',
    resort_checkin: '리조트',
  },
  earnedOn: '{{date}} 획득',
  notEarned: '아직 획득하지 않음',
  earnedNotice_other: '스탬프 {{count}}개를 받았어요!',
  total_other: '스탬프 {{count}}개',
  view: '보기',
};
