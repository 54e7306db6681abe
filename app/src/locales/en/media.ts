export const media = {
  errors: {
    media_unavailable: 'A photo or video is no longer available. Add it again.',
  },
};
