import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { Session } from '@sumbi/core/accounts/user';
import {
  buildRequestPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type RequestParts,
} from '@sumbi/core/contract/endpoint';
import { allErrors, ApiError, type ErrorBody } from '@sumbi/core/contract/errors';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The API did not answer: no network, a timeout, a proxy's error page or a Wi-Fi portal. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Fails the call unless this member is signed in. Background uploads must set it. */
  asUserId?: string;
}

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  options?: CallOptions,
) => Promise<EndpointResponse<E>>;

export interface ApiClient {
  callApi: CallApi;
  /** Runs `send` with the access token, and once more with a new one if it throws `unauthorized`. */
  sendAuthorized<Result>(
    send: (accessToken: string | null) => Promise<Result>,
    asUserId?: string,
  ): Promise<Result>;
}

interface ApiClientDependencies {
  http: AxiosInstance;
  readCredentials(): Promise<Credentials | null>;
  onSessionRefreshed(session: Session): Promise<void>;
  onSessionEnded(): Promise<void>;
  onConnectionError?(): void;
}

export function hasErrorCode(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns the body of a successful API response, or throws ApiError or ConnectionError. */
export function readApiResponse({ status, data }: Pick<AxiosResponse, 'status' | 'data'>): unknown {
  const isJsonObject = typeof data === 'object' && data !== null;
  if (isJsonObject && status === 200) return data;
  const { error, ...details } = (isJsonObject ? data : {}) as Partial<ErrorBody>;
  if (!error?.code) throw new ConnectionError(`HTTP ${status} response is not from the API`);
  // A newer server can send a code that this version does not know.
  const code = error.code in allErrors ? error.code : 'internal_error';
  throw new ApiError(code, { message: error.message, fields: error.fields, details });
}

export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const { http, readCredentials } = dependencies;
  let pendingRefresh: Promise<void> | null = null;

  async function sendRequest(
    endpoint: Endpoint,
    request: RequestParts,
    accessToken: string | null,
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
  ): Promise<unknown> {
    try {
      const response = await http.request({
        method: endpoint.method,
        url: buildRequestPath(endpoint, request),
        data: request.body,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        timeout: timeoutMs,
        signal,
        validateStatus: null,
      });
      return readApiResponse(response);
    } catch (error) {
      if (error instanceof ApiError || axios.isCancel(error)) throw error;
      dependencies.onConnectionError?.();
      throw new ConnectionError(`${endpoint.method} ${endpoint.path} failed`, { cause: error });
    }
  }

  async function refreshCredentials(rejected: Credentials): Promise<void> {
    // Another request or browser tab can refresh, or the member can sign out, at any await.
    const isStillCurrent = async (): Promise<boolean> =>
      (await readCredentials())?.refreshToken === rejected.refreshToken;
    if (!(await isStillCurrent())) return;
    const endpoint = accountEndpoints.refreshSession;
    try {
      const body = { refreshToken: rejected.refreshToken };
      const session = (await sendRequest(endpoint, { body }, null)) as Partial<Session>;
      if (!session.refreshToken) throw new ConnectionError('Refresh response has no refreshToken');
      if (await isStillCurrent()) await dependencies.onSessionRefreshed(session as Session);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && (await isStillCurrent())) {
        await dependencies.onSessionEnded();
      }
      throw error;
    }
  }

  const sendAuthorized: ApiClient['sendAuthorized'] = async (send, asUserId) => {
    const credentials = await readCredentials();
    if (asUserId && credentials?.userId !== asUserId) throw new ApiError('unauthorized');
    try {
      return await send(credentials?.accessToken ?? null);
    } catch (error) {
      if (!credentials || !hasErrorCode(error, 'unauthorized')) throw error;
      pendingRefresh ??= refreshCredentials(credentials).finally(() => (pendingRefresh = null));
      await pendingRefresh;
      const refreshed = await readCredentials();
      if (refreshed?.userId !== credentials.userId) throw error;
      return send(refreshed.accessToken);
    }
  };

  function callApi<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
    options?: CallOptions,
  ): Promise<EndpointResponse<E>> {
    return sendAuthorized(
      (accessToken) => sendRequest(endpoint, request as RequestParts, accessToken, options),
      options?.asUserId,
    ) as Promise<EndpointResponse<E>>;
  }

  return { callApi, sendAuthorized };
}
