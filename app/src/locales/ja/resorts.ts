import type { resorts as english } from '../en/resorts';
import type { Translation } from '../translation';

export const resorts: Translation<typeof english> = {
  errors: {
    last_operator:
      'リゾートには1人以上のスタッフが必要です。先にほかのスタッフを追加してください。',
    resort_already_operated:
      'このリゾートにはすでにスタッフがいます。スタッフに追加を依頼してください。',
    application_pending: 'このリゾートにはすでに申請済みです。',
    application_decided: 'この申請はほかのモデレーターが対応済みです。',
    too_many_courses: '登録できるコースは50件までです。',
    too_many_staff: '追加できるスタッフは50人までです。',
  },
  validation: {
    invalid_website: 'https:// で始まるアドレスを入力してください。',
  },
  apply: {
    listingTitle: 'リゾートを掲載する',
  },
};
