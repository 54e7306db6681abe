import type { Endpoint, EndpointInput, EndpointResponse } from '@sumbi/core/contract/endpoint';
import type { Request, Response } from 'express';
import type { Viewer } from './viewer';

export type HandlerInput<E extends Endpoint> = EndpointInput<E> & {
  viewer: E['access'] extends 'public' ? Viewer | null : Viewer;
  request: Request;
  response: Response;
};

/** The handler of an endpoint with a binary response writes the response itself. */
type HandlerResult<E extends Endpoint> = E['binary'] extends 'response'
  ? void
  : EndpointResponse<E>;

export interface Route {
  endpoint: Endpoint;
  handler(input: object): Promise<unknown>;
}

export function handleEndpoint<E extends Endpoint>(
  endpoint: E,
  handler: (input: HandlerInput<E>) => Promise<HandlerResult<E>>,
): Route {
  return { endpoint, handler };
}
