import type { ErrorCatalog } from '../contract/errorCatalog';

export const moderationErrors = {
  report_already_decided: {
    status: 409,
    message: 'The decision does not apply to the current state of the reported content.',
  },
} satisfies ErrorCatalog;
