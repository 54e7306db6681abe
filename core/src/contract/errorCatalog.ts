export type ErrorStatus = 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** Maps a snake_case error code to its HTTP status and its message for API users. */
export type ErrorCatalog = Record<string, { status: ErrorStatus; message: string }>;

export const commonErrors = {
  unauthorized: { status: 401, message: 'The access token is missing, expired or revoked.' },
  forbidden: { status: 403, message: 'The member lacks permission for this action.' },
  not_found: { status: 404, message: 'The resource does not exist.' },
  id_taken: { status: 409, message: 'The id belongs to a resource of another member.' },
  payload_too_large: { status: 413, message: 'The request body exceeds the size limit.' },
  invalid_input: { status: 422, message: 'The request failed validation.' },
  invalid_cursor: { status: 422, message: 'The cursor was not issued by this endpoint.' },
  rate_limited: { status: 429, message: 'The rate limit is exceeded. See Retry-After.' },
  internal_error: { status: 500, message: 'The server failed to handle the request.' },
  unavailable: { status: 503, message: 'The server is not ready to serve.' },
} satisfies ErrorCatalog;
