import type { compose as english } from '../en/compose';
import type { Translation } from '../translation';

export const compose: Translation<typeof english> = {
  errors: {
    own_resort_review: '自分が運営するリゾートにはレビューを投稿できません。',
    post_under_review: 'この投稿は確認中のため、現在は変更できません。',
    post_place_unavailable: 'この場所は選択できなくなりました。別の場所を選んでください。',
  },
  validation: {
    rating_required: 'レビューには評価が必要です。',
    review_place_required: 'レビューする公開ポイントまたはリゾートを選んでください。',
    one_place_only: 'ポイントかリゾートのどちらかを選んでください。',
    post_photo_required: '写真を1枚以上追加するか、ストーリーとして投稿してください。',
    post_video_required: '動画を追加してください。',
    story_text_required: 'ストーリーの本文を入力してください。',
  },
};
