import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  errors: {
    handle_taken: 'このユーザー名はすでに使われています。',
  },
  validation: {
    invalid_handle: '半角英小文字・数字・_で3〜20文字にしてください。',
  },
};
