import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '지금은 이 대화에서 메시지를 받을 사람이 없어요.',
  },
  send: '보내기',
};
