import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '自分のCカードは確認済みにできません。',
    license_changed: 'ゲストがCカードを編集しました。もう一度確認してください。',
    too_many_licenses: 'Cカードは100枚まで登録できます。',
  },
};
