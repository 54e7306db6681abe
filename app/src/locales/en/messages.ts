export const messages = {
  errors: {
    recipient_unavailable: 'No one can receive messages in this conversation right now.',
  },
  bookingOn: 'Booking for {{date}}',
  hiddenMessage: 'Hidden by a moderator',
  composer: {
    label: 'Message',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove the photo',
  },
  list: {
    newMessage: 'New message',
    findDiver: 'Find a diver',
    emptyTitle: 'No messages yet',
    emptyHint: 'Plan a dive with a buddy, or ask a resort about your booking.',
    chooseThread: 'Choose a conversation',
    photo: 'Photo',
    ownPreview: 'You: {{text}}',
  },
  menu: {
    title: 'Conversation options',
    viewBooking: 'View booking',
    viewProfile: 'View profile',
    reportMessage: 'Report a message',
  },
  thread: {
    emptyTitle: 'Say hello',
    emptyHint: 'Messages and photos here stay between the two of you.',
    emptyBookingHint: 'The guest and the resort’s staff can read this conversation.',
    loadEarlier: 'Show earlier messages',
    openPhoto: 'Open photo',
    sending: 'Sending…',
    notSent: 'Not sent',
    chooseMessage: 'Choose the message to report.',
    reportThisMessage: 'Report this message',
  },
};
