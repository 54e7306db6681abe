import type { ErrorCatalog } from '../contract/errorCatalog';

export const messageErrors = {
  recipient_unavailable: { status: 409, message: 'No member can receive a message in the thread.' },
} satisfies ErrorCatalog;
