import type { ErrorCatalog } from '../contract/errorCatalog';

export const paymentErrors = {
  purchases_unavailable: { status: 403, message: 'This server has no receipt verifier.' },
  receipt_taken: { status: 409, message: 'The receipt belongs to another member.' },
  receipt_invalid: { status: 422, message: 'The store did not issue the receipt.' },
  donation_too_small: { status: 422, message: 'amountMinor is below the minimum for currency.' },
} satisfies ErrorCatalog;
