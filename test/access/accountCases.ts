import { issueChallenge } from '@sumbi/api/server/services/accounts/mailChallenges';
import { hashPassword } from '@sumbi/api/server/services/accounts/passwords';
import { createSession } from '@sumbi/api/server/services/accounts/sessions';
import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import { privacyEndpoints } from '@sumbi/core/privacy/endpoints';
import { encodeLocalReceipt } from '@sumbi/dev/client/localReceipt';
import type { MemberCaller } from '@sumbi/dev/server/apiCaller';
import { randomUUID } from 'node:crypto';
import { createTestEmail, TEST_PASSWORD } from '../support/accountFixtures';
import type { Actors } from './actors';
import { allowRoles, EVERYONE, MEMBERS, type EndpointCases } from './endpointCase';

const NEW_PASSWORD = 'kelp forest at dawn';
const DONATION = { planId: null, amountMinor: 5000, currency: 'KRW' };
const passwordHash = await hashPassword(TEST_PASSWORD);

async function setPassword({ server }: Actors, account: MemberCaller): Promise<string> {
  await server.db.updateTable('users').set({ passwordHash }).where('id', '=', account.id).execute();
  return TEST_PASSWORD;
}

async function issueToken(
  { server }: Actors,
  account: MemberCaller,
  purpose: MailPurpose,
): Promise<string> {
  return (await issueChallenge(server.context, account.email, purpose)).token;
}

export const accountCases = {
  getHealth: allowRoles(EVERYONE),
  getOpenApiDocument: allowRoles(EVERYONE),
  signUp: {
    allowed: EVERYONE,
    prepare: () => ({ body: { email: createTestEmail(), password: TEST_PASSWORD } }),
  },
  signIn: {
    allowed: EVERYONE,
    prepare: async (actors, account) => ({
      body: { email: account.email, password: await setPassword(actors, account) },
    }),
  },
  requestMagicLink: { allowed: EVERYONE, prepare: (_actors, { email }) => ({ body: { email } }) },
  verifyMagicLink: {
    allowed: EVERYONE,
    prepare: async (actors, account) => ({
      body: { token: await issueToken(actors, account, 'sign_in') },
    }),
  },
  requestPasswordReset: {
    allowed: EVERYONE,
    prepare: (_actors, { email }) => ({ body: { email } }),
  },
  resetPassword: {
    allowed: EVERYONE,
    changesAccount: true,
    prepare: async (actors, account) => ({
      body: {
        token: await issueToken(actors, account, 'reset_password'),
        newPassword: NEW_PASSWORD,
      },
    }),
  },
  signOut: { ...allowRoles(EVERYONE), changesAccount: true },
  refreshSession: {
    allowed: EVERYONE,
    prepare: async ({ server }, { id }) => ({
      body: { refreshToken: (await createSession(server.context, id)).refreshToken },
    }),
  },
  getMe: allowRoles(MEMBERS),
  updateMe: { allowed: MEMBERS, prepare: () => ({ body: { bio: 'Macro lover' } }) },
  changePassword: {
    allowed: MEMBERS,
    prepare: async (actors, account) => ({
      body: { password: await setPassword(actors, account), newPassword: NEW_PASSWORD },
    }),
  },
  changeEmail: {
    allowed: MEMBERS,
    changesAccount: true,
    prepare: async (actors, account) => ({
      body: { email: createTestEmail(), password: await setPassword(actors, account) },
    }),
  },
  requestEmailConfirmation: allowRoles(MEMBERS),
  confirmEmail: {
    allowed: MEMBERS,
    prepare: async (actors, account) => ({
      body: { token: await issueToken(actors, account, 'confirm_email') },
    }),
  },
  listPayments: allowRoles(MEMBERS),
  submitReceipt: {
    allowed: MEMBERS,
    prepare: () => ({
      body: {
        receipt: encodeLocalReceipt({
          ...DONATION,
          providerOrderId: randomUUID(),
          buyerId: null,
          state: 'paid',
        }),
      },
    }),
  },
  recordFailedPayment: {
    allowed: MEMBERS,
    prepare: () => ({ body: { ...DONATION, id: randomUUID() } }),
  },
  createDataExport: allowRoles(MEMBERS),
  // The signature is the permission, because a browser's download sends no token.
  downloadDataExport: {
    allowed: EVERYONE,
    prepare: async (_actors, account) => ({
      query: await account.call(privacyEndpoints.createDataExport, {}),
    }),
  },
  previewDeletion: allowRoles(MEMBERS),
  requestDeletion: {
    allowed: MEMBERS,
    changesAccount: true,
    prepare: () => ({ body: { leavesResorts: true } }),
  },
} satisfies EndpointCases;
