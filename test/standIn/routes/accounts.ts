import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { DEFAULT_MENU_ORDER } from '@sumbi/core/accounts/menu';
import type { Session, User } from '@sumbi/core/accounts/user';
import { ApiError } from '@sumbi/core/contract/errors';
import { randomUUID } from 'node:crypto';
import { handleEndpoint } from '../route';
import { findById, saveItem, type Account, type Store } from '../store';

export function buildNewUser(values: Partial<User>): User {
  const id = randomUUID();
  return {
    id,
    email: null,
    emailConfirmed: false,
    hasPassword: true,
    handle: `diver_${id.slice(-12)}`,
    displayName: 'Diver',
    profileComplete: false,
    avatarKey: null,
    bio: '',
    certLevel: 'none',
    roles: [],
    operatedResortIds: [],
    locale: 'en',
    theme: 'system',
    units: 'metric',
    menuOrder: DEFAULT_MENU_ORDER,
    mutedNotifications: [],
    earlierDiveCount: 0,
    membership: 'none',
    membershipUntil: null,
    deletedRequestedAt: null,
    ...values,
  };
}

export function createAccount(store: Store, password: string, values: Partial<User>): Account {
  const user = buildNewUser(values);
  return saveItem(store.accounts, {
    id: user.id,
    user,
    password,
    followeeIds: new Set<string>(),
    blockedIds: new Set<string>(),
  });
}

export function createSession(store: Store, { user }: Account): Session {
  const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user: { ...user } };
  store.tokens.set(session.accessToken, user.id).set(session.refreshToken, user.id);
  return session;
}

export function authenticateToken(store: Store, token = ''): Account {
  const account = findById(store.accounts, store.tokens.get(token));
  if (!account) throw new ApiError('unauthorized');
  return account;
}

export const accountRoutes = [
  handleEndpoint(accountEndpoints.signUp, ({ store, body: { password, ...values } }) => {
    if (store.accounts.some(({ user }) => user.email === values.email)) {
      throw new ApiError('email_taken', { fields: { email: 'email_taken' } });
    }
    return createSession(store, createAccount(store, password, values));
  }),
  handleEndpoint(accountEndpoints.signIn, ({ store, body }) => {
    const account = store.accounts.find(({ user }) => user.email === body.email);
    if (account?.password !== body.password) throw new ApiError('invalid_credentials');
    return createSession(store, account);
  }),
  handleEndpoint(accountEndpoints.refreshSession, ({ store, body }) =>
    createSession(store, authenticateToken(store, body.refreshToken)),
  ),
  handleEndpoint(accountEndpoints.getMe, ({ viewer }) => viewer.user),
  handleEndpoint(accountEndpoints.updateMe, ({ store, viewer, body }) => {
    if (store.accounts.some(({ id, user }) => id !== viewer.id && user.handle === body.handle)) {
      throw new ApiError('handle_taken', { fields: { handle: 'handle_taken' } });
    }
    if (body.handle) viewer.user.profileComplete = true;
    return Object.assign(viewer.user, body);
  }),
];
