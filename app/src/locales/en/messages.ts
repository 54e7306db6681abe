export const messages = {
  errors: {
    recipient_unavailable: 'No one can receive messages in this conversation right now.',
  },
  send: 'Send',
};
