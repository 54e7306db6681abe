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
};
