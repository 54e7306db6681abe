import type { ErrorCatalog } from '../contract/errorCatalog';

export const privacyErrors = {
  handover_required: {
    status: 409,
    message: 'The member is the only operator of a resort. Add another, or set leavesResorts.',
  },
} satisfies ErrorCatalog;
