import type { Endpoint, EndpointInput, EndpointResponse } from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import { collectFieldErrors } from '@sumbi/core/contract/fieldErrors';
import type { Page, PageQuery } from '@sumbi/core/contract/paging';
import type { z } from 'zod';
import type { Account, Store } from './store';

export interface ApiRequest {
  method: string;
  /** The path and query string, relative to `/api`. */
  url: string;
  accessToken?: string;
  body?: unknown;
}

type HandlerInput<E extends Endpoint> = EndpointInput<E> & {
  store: Store;
  viewer: E['access'] extends 'public' ? Account | undefined : Account;
};

export interface Route {
  endpoint: Endpoint;
  handler(input: object): unknown;
}

/** A handler that returns nothing answers `{}`. The response schema strips internal properties. */
export function handleEndpoint<E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => EndpointResponse<E> | void,
): Route {
  return { endpoint, handler };
}

function matchPath(endpoint: Endpoint, url: string): RegExpExecArray | null {
  return new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/?]+)')}(\\?|$)`).exec(url);
}

/** A literal path such as /dive-logs/changes takes precedence over /dive-logs/:id. */
export function findRoute(routes: Route[], { method, url }: ApiRequest): Route | undefined {
  const matches = routes.filter(
    ({ endpoint }) => endpoint.method === method && matchPath(endpoint, url),
  );
  return matches.find(({ endpoint }) => !endpoint.path.includes(':')) ?? matches[0];
}

function parsePart(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value ?? {});
  if (result?.error)
    throw new ApiError('invalid_input', { fields: collectFieldErrors(result.error) });
  return result?.data;
}

export function parseRequest(endpoint: Endpoint, { url, body }: ApiRequest): object {
  return {
    params: parsePart(endpoint.params, { ...matchPath(endpoint, url)?.groups }),
    query: parsePart(endpoint.query, Object.fromEntries(new URLSearchParams(url.split('?')[1]))),
    body: parsePart(endpoint.body, body),
  };
}

/** The cursor is the id of the previous page's last item. */
export function takePage<Item extends { id: string }>(
  items: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const startIndex = items.findIndex(({ id }) => id === cursor) + 1;
  if (cursor && startIndex === 0) throw new ApiError('invalid_cursor');
  const pageItems = items.slice(startIndex, startIndex + limit);
  const hasMore = startIndex + limit < items.length;
  return { items: pageItems, nextCursor: hasMore ? pageItems.at(-1)!.id : null };
}
