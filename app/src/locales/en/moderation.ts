export const moderation = {
  errors: {
    report_already_decided: 'Another moderator has already decided this.',
  },
  report: {
    titles: {
      post: 'Report post',
      comment: 'Report comment',
      message: 'Report message',
      member: 'Report member',
    },
    hint: 'A moderator will review it. The author won’t see who reported it.',
    reason: 'What’s wrong?',
    note: 'Details (optional)',
    send: 'Send report',
    sent: 'Thanks. Your report was sent.',
  },
  reasons: {
    spam: 'Spam',
    harassment: 'Harassment',
    inappropriate: 'Inappropriate',
    unsafe_diving: 'Unsafe diving',
    wildlife_harm: 'Harms marine life',
    other: 'Something else',
  },
};
