import type { z } from 'zod';

/** `public` admits guests. Rules about one resource (owner, operator) belong to its service. */
export type AccessLevel = 'public' | 'member' | 'moderator';

export interface RateLimitRule {
  points: number;
  durationSec: number;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** The side that carries a file instead of JSON. */
  binary?: 'request' | 'response';
  /** Overrides the default JSON body limit. */
  maxBodyBytes?: number;
  /** Counted per member, or per client address for guests. Overrides the default for writes. */
  rateLimit?: RateLimitRule;
}

type InputPart = 'params' | 'query' | 'body';

/** What a client passes. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** The untyped form of `EndpointRequest`, for HTTP clients. */
export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Returns the path and query string of a request, relative to `/api`. */
export function buildRequestPath(endpoint: Endpoint, { params, query }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const queryString = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
