import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '写真または動画が利用できません。もう一度追加してください。',
  },
};
