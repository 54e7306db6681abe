import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '現在、この会話でメッセージを受け取れる人がいません。',
  },
  send: '送信',
};
