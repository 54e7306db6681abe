import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '사진이나 동영상을 사용할 수 없어요. 다시 추가해 주세요.',
  },
};
