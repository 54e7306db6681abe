import { accountErrors } from '../accounts/errors';
import { diveErrors } from '../dives/errors';
import { mediaErrors } from '../media/errors';
import { placeErrors } from '../places/errors';
import { memberErrors } from '../members/errors';
import { postErrors } from '../posts/errors';
import { moderationErrors } from '../moderation/errors';
import { bookingErrors } from '../bookings/errors';
import { resortErrors } from '../resorts/errors';
import { messageErrors } from '../messages/errors';
import { trainingErrors } from '../training/errors';
import { paymentErrors } from '../payments/errors';
import { privacyErrors } from '../privacy/errors';
import { commonErrors, type ErrorStatus } from './errorCatalog';
import type { FieldErrors } from './fieldErrors';

export const allErrors = {
  ...commonErrors,
  ...accountErrors,
  ...diveErrors,
  ...mediaErrors,
  ...placeErrors,
  ...memberErrors,
  ...postErrors,
  ...moderationErrors,
  ...bookingErrors,
  ...resortErrors,
  ...messageErrors,
  ...trainingErrors,
  ...paymentErrors,
  ...privacyErrors,
};

export type ErrorCode = keyof typeof allErrors;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

interface ApiErrorOptions {
  message?: string;
  fields?: FieldErrors;
  /** Properties sent beside `error`, such as `serverCopy`. */
  details?: Record<string, unknown>;
}

/** A refusal. Services throw it, the server serializes it and the API client throws it again. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: ErrorStatus;
  readonly fields: FieldErrors | undefined;
  readonly details: Record<string, unknown>;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    super(options.message ?? allErrors[code].message);
    this.name = 'ApiError';
    this.code = code;
    this.status = allErrors[code].status;
    this.fields = options.fields;
    this.details = options.details ?? {};
  }

  toBody(): ErrorBody {
    return {
      error: { code: this.code, message: this.message, fields: this.fields },
      ...this.details,
    };
  }
}
