import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '不能核验自己的证书。',
    license_changed: '客人刚刚修改了这张证书，请重新核对。',
    too_many_licenses: '最多可保存 100 张证书。',
  },
};
