import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { refreshSession } from '../services/accounts/sessions';
import { getUser, updateUser } from '../services/accounts/users';

export function createAccountRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(accountEndpoints.refreshSession, ({ body }) =>
      refreshSession(context, body.refreshToken),
    ),
    handleEndpoint(accountEndpoints.getMe, ({ viewer }) => getUser(context.db, viewer.id)),
    handleEndpoint(accountEndpoints.updateMe, ({ viewer, body }) =>
      updateUser(context.db, viewer.id, body),
    ),
  ];
}
