import type { allEndpoints, OperationName } from '@sumbi/core/contract/allEndpoints';
import {
  buildRequestPath,
  type Endpoint,
  type EndpointRequest,
  type RequestParts,
} from '@sumbi/core/contract/endpoint';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { MEMBER_ROLES, type Actors, type Role } from './actors';

export const MEMBERS: Role[] = [...MEMBER_ROLES];
/** A member who awaits deletion has no valid session, so even public endpoints refuse their token. */
export const EVERYONE: Role[] = [...MEMBER_ROLES, 'guest'];

export function excludeRoles(roles: Role[], ...excluded: Role[]): Role[] {
  return roles.filter((role) => !excluded.includes(role));
}

export type CaseRequest = RequestParts & { file?: Buffer };

export interface EndpointCase<Request = CaseRequest> {
  /** These roles get 200. All others must get 401, 403 or 404, unless `refusalStatus` allows more. */
  allowed: Role[];
  refusalStatus?: number;
  /** A success ends a session, changes an address or uses up a quota, so the actors are used once. */
  changesAccount?: boolean;
  /** A repeat of the request stores its body again, so one preparation serves many. */
  isRepeatable?: boolean;
  /** Creates what a valid request needs. `account` is the member who will send it. */
  prepare(actors: Actors, account: MemberCaller): Promise<Request> | Request;
}

export type EndpointCases = {
  [Name in OperationName]?: EndpointCase<
    EndpointRequest<(typeof allEndpoints)[Name]> & { file?: Buffer }
  >;
};

/** A case whose request has no input of its own. */
export function allowRoles(allowed: Role[]): EndpointCase<{ query: object; body: object }> {
  return { allowed, prepare: () => ({ query: {}, body: {} }) };
}

/** A case on the resource whose id `createResource` returns. */
export function allowOnResource<const Body extends object = object>(
  allowed: Role[],
  createResource: (actors: Actors) => Promise<string> | string,
  body = {} as Body,
): EndpointCase<{ params: { id: string }; query: object; body: Body }> {
  return {
    allowed,
    prepare: async (actors) => ({ params: { id: await createResource(actors) }, query: {}, body }),
  };
}

export function sendCaseRequest(
  actors: Actors,
  role: Role,
  endpoint: Endpoint,
  request: CaseRequest,
): Promise<Response> {
  const caller = role === 'guest' ? actors.server.guest : actors[role];
  return caller.fetch(buildRequestPath(endpoint, request), {
    method: endpoint.method,
    headers: { 'Content-Type': request.file ? 'application/octet-stream' : 'application/json' },
    body: request.file
      ? new Uint8Array(request.file)
      : endpoint.body && JSON.stringify(request.body),
  });
}
