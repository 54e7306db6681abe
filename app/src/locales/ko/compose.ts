import type { compose as english } from '../en/compose';
import type { Translation } from '../translation';

export const compose: Translation<typeof english> = {
  errors: {
    own_resort_review: '직접 운영하는 리조트에는 리뷰를 남길 수 없어요.',
    post_under_review: '검토 중인 게시물이라 지금은 변경할 수 없어요.',
    post_place_unavailable: '더 이상 없는 장소예요. 다른 곳을 선택해 주세요.',
  },
  validation: {
    rating_required: '리뷰에는 별점이 필요해요.',
    review_place_required: '리뷰할 공개 포인트나 리조트를 선택해 주세요.',
    one_place_only: '포인트와 리조트 중 하나만 선택해 주세요.',
    post_photo_required: '사진을 한 장 이상 추가하거나 이야기로 올려 주세요.',
    post_video_required: '동영상을 추가해 주세요.',
    story_text_required: '이야기를 먼저 작성해 주세요.',
  },
};
