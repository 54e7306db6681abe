import { ApiError } from '@sumbi/core/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark a malformed request with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError('payload_too_large');
  if (status === 404) return new ApiError('not_found');
  if (status >= 400 && status < 500) {
    return new ApiError('invalid_input', { message: 'The request URL or body is malformed.' });
  }
  return new ApiError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal_error') {
      // The route pattern is logged because a URL can hold a signature.
      logger.error(
        { err: error, method: request.method, route: request.route?.path },
        'request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSec } = apiError.details;
    if (retryAfterSec !== undefined) response.set('Retry-After', String(retryAfterSec));
    response.status(apiError.status).set('Cache-Control', 'no-store').json(apiError.toBody());
  };
}
