import type { Endpoint } from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import { collectFieldErrors } from '@sumbi/core/contract/fieldErrors';
import express, { type Request, type RequestHandler, type Router } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { retryLostRace } from '../lib/concurrency';
import type { ServerContext } from '../lib/context';
import type { NamedRateLimitRule } from '../lib/rateLimiter';
import type { Route } from '../lib/route';
import { sendJson } from '../lib/sendJson';
import type { Viewer } from '../lib/viewer';
import { authenticateAccessToken } from '../services/accounts/sessions';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const DEFAULT_WRITE_LIMIT: NamedRateLimitRule = { name: 'write', points: 1200, durationSec: 60 };

async function authorizeRequest(
  context: ServerContext,
  endpoint: Endpoint,
  request: Request,
): Promise<Viewer | null> {
  const header = request.headers.authorization;
  if (header === undefined && endpoint.access === 'public') return null;
  const viewer = await authenticateAccessToken(context, header?.replace(/^Bearer /i, '') ?? '');
  if (endpoint.access === 'moderator' && !viewer.isModerator) throw new ApiError('forbidden');
  return viewer;
}

function parseInput(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const [firstIssue] = result.error.issues;
  throw new ApiError('invalid_input', {
    message: `${firstIssue?.path.join('.') || 'request'}: ${firstIssue?.message}`,
    fields: collectFieldErrors(result.error),
  });
}

function getRateLimitRule({ method, path, rateLimit }: Endpoint): NamedRateLimitRule | null {
  if (rateLimit) return { name: `${method} ${path}`, ...rateLimit };
  return method === 'GET' ? null : DEFAULT_WRITE_LIMIT;
}

function createRequestHandler(context: ServerContext, route: Route): RequestHandler {
  const { endpoint } = route;
  const rateLimitRule = getRateLimitRule(endpoint);
  const readJsonBody = promisify(
    express.json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
  );
  return async (request, response) => {
    // The body is read last, so that a refused request costs no parsing.
    const viewer = await authorizeRequest(context, endpoint, request);
    if (rateLimitRule) {
      await context.rateLimiter.consumePoint(rateLimitRule, viewer?.id ?? String(request.ip));
    }
    if (endpoint.body) await readJsonBody(request, response);
    const input = {
      viewer,
      request,
      response,
      params: parseInput(endpoint.params, request.params),
      query: parseInput(endpoint.query, request.query),
      body: parseInput(endpoint.body, request.body),
    };
    const result = await retryLostRace(context.logger, () => route.handler(input));
    if (endpoint.binary !== 'response') await sendJson(request, response, result);
  };
}

function countPathParameters(route: Route): number {
  return route.endpoint.path.split(':').length - 1;
}

/** Serves `routes` with the access check, rate limit and validation that each endpoint declares. */
export function createEndpointRouter(context: ServerContext, routes: Route[]): Router {
  const router = express.Router();
  // A literal path such as /dive-logs/changes must be matched before /dive-logs/:id.
  const orderedRoutes = routes.toSorted(
    (left, right) => countPathParameters(left) - countPathParameters(right),
  );
  for (const route of orderedRoutes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](route.endpoint.path, createRequestHandler(context, route));
  }
  router.use(() => {
    throw new ApiError('not_found');
  });
  return router;
}
