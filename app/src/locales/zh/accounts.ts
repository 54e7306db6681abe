import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  errors: {
    handle_taken: '该用户名已被使用。',
  },
  validation: {
    invalid_handle: '请使用 3–20 个字符：a–z、0–9 和 _。',
  },
};
