export const reels = {
  watch: 'Watch in Reels',
  problems: {
    failed: 'This clip didn’t load. Check your connection.',
    stalled: 'This clip is taking a while to load.',
    unsupported: 'This device can’t play the clip’s format, and a converted copy isn’t ready yet.',
    removed: 'This clip is no longer available.',
  },
  postReel: 'Post a reel',
  turnSoundOn: 'Turn sound on',
  turnSoundOff: 'Turn sound off',
  previous: 'Previous reel',
  next: 'Next reel',
  caughtUp: 'You’ve seen every reel.',
  underReview: 'Under review',
  empty: {
    title: 'No reels yet',
    hint: 'Share up to 60 seconds from your last dive.',
  },
};
