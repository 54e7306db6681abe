import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '此对话目前没有人可以接收消息。',
  },
  send: '发送',
};
