import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '내 자격증은 직접 확인 처리할 수 없어요.',
    license_changed: '손님이 방금 자격증을 수정했어요. 다시 확인해 주세요.',
    too_many_licenses: '자격증은 100개까지 보관할 수 있어요.',
  },
};
