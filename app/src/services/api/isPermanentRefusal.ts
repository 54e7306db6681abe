import { ApiError } from '@sumbi/core/contract/errors';

const PERMANENT_STATUSES = [403, 404, 409, 413, 422];

/** True when sending the same request again cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && PERMANENT_STATUSES.includes(error.status);
}
