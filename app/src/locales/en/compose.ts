export const compose = {
  errors: {
    own_resort_review: 'You can’t review a resort that you run.',
    post_under_review: 'This post is under review and can’t be changed for now.',
    post_place_unavailable: 'That place is no longer available. Choose another.',
  },
  validation: {
    rating_required: 'A rating is required for a review.',
    review_place_required: 'Choose the public site or resort that you’re reviewing.',
    one_place_only: 'Choose either a site or a resort.',
    post_photo_required: 'Add at least one photo, or post it as a story.',
    post_video_required: 'Add a video.',
    story_text_required: 'Write your story first.',
  },
};
