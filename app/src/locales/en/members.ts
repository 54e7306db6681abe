export const members = {
  errors: {
    target_is_self: 'You can’t do that with your own account.',
  },
  follow: {
    follow: 'Follow',
    following: 'Following',
    followMember: 'Follow {{name}}',
    followingMember: 'Following {{name}}',
  },
  block: {
    block: 'Block',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{name}}',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      'You won’t see each other’s posts, comments or messages, and you’ll stop following each other. They aren’t notified.',
    blocked: 'Blocked {{name}}.',
    unblocked: 'Unblocked {{name}}.',
  },
  picker: {
    title: 'Choose a diver',
    search: 'Search by name or handle',
    emptyTitle: 'Find a diver',
    emptyHint: 'Divers you follow appear here. Search for anyone else.',
    noMatchTitle: 'No divers found',
    noMatchHint: 'Check the spelling, or try their handle.',
  },
};
