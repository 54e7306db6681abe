import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';
import { requestAccountMail } from '../services/accounts/accountMail';
import {
  changeEmail,
  confirmEmail,
  requestEmailConfirmation,
} from '../services/accounts/emailConfirmation';
import { resetPassword, signInWithMail } from '../services/accounts/mailSignIn';
import { changePassword, signInWithPassword, signUp } from '../services/accounts/passwordSignIn';
import { refreshSession, revokeSession } from '../services/accounts/sessions';
import { getUser, updateUser } from '../services/accounts/users';

export function createAccountRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(accountEndpoints.signUp, ({ body }) => signUp(context, body)),
    handleEndpoint(accountEndpoints.signIn, ({ body, request }) =>
      signInWithPassword(context, body, String(request.ip)),
    ),
    handleEndpoint(accountEndpoints.requestMagicLink, async ({ body }) => {
      await requestAccountMail(context, 'sign_in', body);
      return {};
    }),
    handleEndpoint(accountEndpoints.verifyMagicLink, ({ viewer, body, request }) =>
      signInWithMail(context, body, { viewer, clientAddress: String(request.ip) }),
    ),
    handleEndpoint(accountEndpoints.requestPasswordReset, async ({ body }) => {
      await requestAccountMail(context, 'reset_password', body);
      return {};
    }),
    handleEndpoint(accountEndpoints.resetPassword, ({ viewer, body, request }) =>
      resetPassword(context, body, { viewer, clientAddress: String(request.ip) }),
    ),
    handleEndpoint(accountEndpoints.signOut, async ({ viewer, body }) => {
      const sessionId = body.sessionId ?? viewer?.sessionId;
      if (sessionId) await revokeSession(context.db, sessionId);
      return {};
    }),
    handleEndpoint(accountEndpoints.refreshSession, ({ body }) =>
      refreshSession(context, body.refreshToken),
    ),
    handleEndpoint(accountEndpoints.getMe, ({ viewer }) => getUser(context.db, viewer.id)),
    handleEndpoint(accountEndpoints.updateMe, ({ viewer, body }) =>
      updateUser(context.db, viewer.id, body),
    ),
    handleEndpoint(accountEndpoints.changePassword, async ({ viewer, body }) => {
      await changePassword(context, viewer, body);
      return {};
    }),
    handleEndpoint(accountEndpoints.changeEmail, ({ viewer, body }) =>
      changeEmail(context, viewer, body),
    ),
    handleEndpoint(accountEndpoints.requestEmailConfirmation, async ({ viewer, body }) => {
      await requestEmailConfirmation(context, viewer.id, body.redirectUri);
      return {};
    }),
    handleEndpoint(accountEndpoints.confirmEmail, ({ viewer, body }) =>
      confirmEmail(context, viewer.id, body),
    ),
  ];
}
