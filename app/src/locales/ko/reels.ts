import type { reels as english } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof english> = {
  watch: '릴스에서 보기',
  problems: {
    failed: '영상을 불러오지 못했어요. 연결을 확인해 주세요.',
    stalled: '영상을 불러오는 데 시간이 걸리고 있어요.',
    unsupported: '이 기기에서 재생할 수 없는 형식이에요. 변환된 영상은 아직 준비되지 않았어요.',
    removed: '더 이상 볼 수 없는 영상이에요.',
  },
  postReel: '릴스 올리기',
  turnSoundOn: '소리 켜기',
  turnSoundOff: '소리 끄기',
  previous: '이전 릴스',
  next: '다음 릴스',
  caughtUp: '모든 릴스를 다 봤어요.',
  underReview: '검토 중',
  empty: {
    title: '아직 릴스가 없어요',
    hint: '다이빙의 순간을 60초로 나눠 보세요.',
  },
};
