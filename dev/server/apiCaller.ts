import type { Schema } from '@sumbi/api/db/schema';
import type { ServerContext } from '@sumbi/api/server/lib/context';
import { createSession } from '@sumbi/api/server/services/accounts/sessions';
import { indexMember } from '@sumbi/api/server/services/members/indexMember';
import type { Session } from '@sumbi/core/accounts/user';
import {
  buildRequestPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type RequestParts,
} from '@sumbi/core/contract/endpoint';
import { ApiError, type ErrorBody } from '@sumbi/core/contract/errors';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import type { Insertable } from 'kysely';
import { deepStrictEqual } from 'node:assert';
import { randomBytes } from 'node:crypto';

const SESSION_REUSE_MS = 10 * MINUTE_MS;

/** Calls the API over HTTP, for sample content, tests and benchmarks. */
export interface ApiCaller {
  /** Throws ApiError on a refusal, and fails if the response differs from the contract. */
  call<E extends Endpoint>(endpoint: E, request: EndpointRequest<E>): Promise<EndpointResponse<E>>;
  /** Sends a raw request. `path` is relative to `/api`. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
}

export interface MemberCaller extends ApiCaller {
  id: string;
  handle: string;
  email: string;
  /** Returns a session that is valid at the server clock's current time. */
  getSession(): Promise<Session>;
}

export type MemberValues = Partial<Insertable<Schema['users']>>;

export function createApiCaller(
  origin: string,
  getAccessToken?: () => Promise<string> | string,
): ApiCaller {
  async function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (getAccessToken) headers.set('Authorization', `Bearer ${await getAccessToken()}`);
    return fetch(`${origin}/api${path}`, { ...init, headers });
  }

  async function call(endpoint: Endpoint, request: RequestParts = {}): Promise<unknown> {
    const response = await sendRequest(buildRequestPath(endpoint, request), {
      method: endpoint.method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request.body),
    });
    const body: unknown = await response.json();
    if (!response.ok) {
      const { error, ...details } = body as ErrorBody;
      throw new ApiError(error.code, { message: error.message, fields: error.fields, details });
    }
    // Parsing strips undeclared properties, so a leaked column fails this comparison.
    deepStrictEqual(body, endpoint.response.parse(body));
    return body;
  }

  return { call: call as ApiCaller['call'], fetch: sendRequest };
}

/** Inserts a member with a confirmed address and a complete profile. */
export async function createMember(
  context: ServerContext,
  origin: string,
  values: MemberValues = {},
): Promise<MemberCaller> {
  const handle = values.handle ?? `member_${randomBytes(5).toString('hex')}`;
  const email = values.email ?? `${handle}@sumbi.test`;
  const { id } = await context.db
    .insertInto('users')
    .values({
      handle,
      email,
      displayName: handle,
      profileComplete: true,
      emailConfirmedAt: context.clock.now(),
      ...values,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await indexMember(context.db, id);

  let session: Promise<Session> | undefined;
  let issuedAtMs = 0;
  function getSession(): Promise<Session> {
    const nowMs = context.clock.now().getTime();
    if (!session || Math.abs(nowMs - issuedAtMs) > SESSION_REUSE_MS) {
      session = createSession(context, id);
      issuedAtMs = nowMs;
    }
    return session;
  }

  const caller = createApiCaller(origin, async () => (await getSession()).accessToken);
  return { ...caller, id, handle, email, getSession };
}
