import type { ErrorCatalog } from '../contract/errorCatalog';

export const memberErrors = {
  target_is_self: {
    status: 422,
    message: 'A member cannot follow, block, message or report their own account or content.',
  },
} satisfies ErrorCatalog;
