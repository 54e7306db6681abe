import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  errors: {
    handle_taken: '이미 사용 중인 아이디예요.',
  },
  validation: {
    invalid_handle: '영문 소문자, 숫자, _로 3~20자를 입력하세요.',
  },
};
