import type { compose as english } from '../en/compose';
import type { Translation } from '../translation';

export const compose: Translation<typeof english> = {
  errors: {
    own_resort_review: '不能评价自己经营的潜店。',
    post_under_review: '这条动态正在审核，暂时无法更改。',
    post_place_unavailable: '该地点已不可用，请重新选择。',
  },
  validation: {
    rating_required: '发布评价需要评分。',
    review_place_required: '请选择要评价的公开潜点或潜店。',
    one_place_only: '潜点和潜店只能选择一个。',
    post_photo_required: '请至少添加一张照片，或改为发布故事。',
    post_video_required: '请添加视频。',
    story_text_required: '请先写下你的故事。',
  },
};
