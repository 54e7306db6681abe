import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '照片或视频已失效，请重新添加。',
  },
};
