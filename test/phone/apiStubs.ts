// Answers the app's axios requests in process: from a stub, or else from the in-memory stand-in.
import { setDefaultServerOrigin } from '@sumbi/app/src/services/api/serverOrigin';
import { ApiError } from '@sumbi/core/contract/errors';
import axios, { AxiosError } from 'axios';
import { findRoute, parseRequest } from '../standIn/route';

let stubbedRoutes = [];
let connectedStandIn = null;

/** Answers `endpoint` until the test ends. `handler` gets the validated input and can throw ApiError. */
export function stubEndpoint(endpoint, handler) {
  const mockHandler = jest.fn(handler);
  stubbedRoutes.unshift({ endpoint, handler: mockHandler });
  return mockHandler;
}

/** Sends the requests that have no stub to `standIn` until the test ends. */
export function routeRequestsTo(standIn) {
  connectedStandIn = standIn;
}

async function answerRequest(config) {
  const request = {
    method: config.method.toUpperCase(),
    url: config.url.replace(/^.*\/api/, ''),
    accessToken: config.headers.Authorization?.replace('Bearer ', ''),
    body: config.data && JSON.parse(config.data),
  };
  if (request.url === '/health') return { status: 'ok' };
  const route = findRoute(stubbedRoutes, request);
  if (route) return route.handler(parseRequest(route.endpoint, request));
  if (connectedStandIn?.canAnswer(request)) return connectedStandIn.answerRequest(request);
  throw new AxiosError(`No stub for ${request.method} ${request.url}`, AxiosError.ERR_NETWORK);
}

setDefaultServerOrigin('https://sumbi.test');

axios.defaults.adapter = async (config) => {
  try {
    return { config, headers: {}, status: 200, data: await answerRequest(config) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { config, headers: {}, status: error.status, data: error.toBody() };
  }
};

afterEach(() => {
  stubbedRoutes = [];
  connectedStandIn = null;
});
