// Answers the app's axios requests in process.
import { ApiError } from '@sumbi/core/contract/errors';
import axios, { AxiosError } from 'axios';
import { setDefaultServerOrigin } from '../../app/src/services/api/serverOrigin';

const handlers = new Map();

/** Answers `endpoint` until the test ends. `handler` gets the validated input and can throw ApiError. */
export function stubEndpoint(endpoint, handler) {
  const mockHandler = jest.fn(handler);
  handlers.set(endpoint, mockHandler);
  return mockHandler;
}

function matchPath(endpoint, pathname) {
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return pattern.exec(pathname);
}

async function answerRequest(config) {
  const [pathname, queryString] = config.url.replace(/^.*\/api/, '').split('?');
  if (pathname === '/health') return { status: 'ok' };
  for (const [endpoint, handler] of handlers) {
    const match = endpoint.method === config.method.toUpperCase() && matchPath(endpoint, pathname);
    if (!match) continue;
    return handler({
      params: endpoint.params?.parse({ ...match.groups }),
      query: endpoint.query?.parse(Object.fromEntries(new URLSearchParams(queryString))),
      body: endpoint.body?.parse(JSON.parse(config.data ?? '{}')),
    });
  }
  throw new AxiosError(`No stub for ${config.method} ${pathname}`, AxiosError.ERR_NETWORK);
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

afterEach(() => handlers.clear());
