import { z } from 'zod';
import { defineEndpoint, type RateLimitRule } from '../contract/endpoint';
import { emptyResponseSchema, idSchema, localeSchema } from '../contract/fields';
import {
  addressClaimSchema,
  credentialsSchema,
  emailSchema,
  mailProofSchema,
  newPasswordSchema,
  passwordChangeSchema,
  signUpCredentialsSchema,
} from './credentials';
import { profileSchema } from './profile';
import { preferencesSchema, sessionSchema, signInResultSchema, userSchema } from './user';

const userUpdateSchema = profileSchema.extend(preferencesSchema.shape).partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

/** A guest's settings, which a new account starts with. */
const guestPreferencesSchema = preferencesSchema
  .pick({ locale: true, theme: true, units: true })
  .partial();
export type GuestPreferences = z.output<typeof guestPreferencesSchema>;

const redirectSchema = z.object({
  /** The phone app's deep link makes the mailed link offer the app. Any other value is ignored. */
  redirectUri: z.string().max(500).optional(),
});

const signUpSchema = signUpCredentialsSchema.extend({
  ...guestPreferencesSchema.shape,
  ...redirectSchema.shape,
});
export type SignUp = z.output<typeof signUpSchema>;

const mailRequestSchema = redirectSchema.extend({
  email: emailSchema,
  /** The mail's language when the address has no account. */
  locale: localeSchema.optional(),
});
export type MailRequest = z.output<typeof mailRequestSchema>;

const mailSignInSchema = mailProofSchema.safeExtend({
  ...addressClaimSchema.shape,
  ...guestPreferencesSchema.shape,
});
export type MailSignIn = z.output<typeof mailSignInSchema>;

const passwordResetSchema = mailSignInSchema.safeExtend({ newPassword: newPasswordSchema });
export type PasswordReset = z.output<typeof passwordResetSchema>;

const emailChangeSchema = credentialsSchema.extend(redirectSchema.shape);
export type EmailChange = z.output<typeof emailChangeSchema>;

// Everyone on a boat shares one client address. The limits per e-mail address stop guessing.
const CLIENT_MAIL_LIMIT: RateLimitRule = { points: 150, durationSec: 3600 };
const CLIENT_ATTEMPT_LIMIT: RateLimitRule = { points: 200, durationSec: 900 };
const MEMBER_MAIL_LIMIT: RateLimitRule = { points: 20, durationSec: 3600 };

export const accountEndpoints = {
  signUp: defineEndpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Creates an account and queues its confirmation mail.',
    access: 'public',
    rateLimit: CLIENT_MAIL_LIMIT,
    body: signUpSchema,
    response: sessionSchema,
  }),
  signIn: defineEndpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs in with a password. It cancels a pending deletion request.',
    access: 'public',
    rateLimit: CLIENT_ATTEMPT_LIMIT,
    body: credentialsSchema,
    response: signInResultSchema,
  }),
  requestMagicLink: defineEndpoint({
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mails a single-use sign-in link and code.',
    access: 'public',
    rateLimit: CLIENT_MAIL_LIMIT,
    body: mailRequestSchema,
    response: emptyResponseSchema,
  }),
  verifyMagicLink: defineEndpoint({
    method: 'POST',
    path: '/auth/magic-link/verify',
    summary: 'Signs in with a mailed token or code. An address without an account gets a new one.',
    access: 'public',
    rateLimit: CLIENT_ATTEMPT_LIMIT,
    body: mailSignInSchema,
    response: signInResultSchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Mails a single-use reset link and code, if the address has an account.',
    access: 'public',
    rateLimit: CLIENT_MAIL_LIMIT,
    body: mailRequestSchema,
    response: emptyResponseSchema,
  }),
  resetPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password-reset/verify',
    summary: 'Sets a new password with a mailed token or code, and ends the other sessions.',
    access: 'public',
    rateLimit: CLIENT_ATTEMPT_LIMIT,
    body: passwordResetSchema,
    response: signInResultSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/logout',
    summary:
      'Ends the session named by sessionId (the sid claim of its token), or else the caller’s.',
    access: 'public',
    body: z.object({ sessionId: idSchema.optional() }),
    response: emptyResponseSchema,
  }),
  refreshSession: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotates the refresh token. Repeating a call whose response was lost is safe.',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: sessionSchema,
  }),
  getMe: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member.',
    access: 'member',
    response: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Changes profile fields and preferences.',
    access: 'member',
    body: userUpdateSchema,
    response: userSchema,
  }),
  changePassword: defineEndpoint({
    method: 'PUT',
    path: '/me/password',
    summary: 'Changes the password and ends the other sessions.',
    access: 'member',
    body: passwordChangeSchema,
    response: emptyResponseSchema,
  }),
  changeEmail: defineEndpoint({
    method: 'PUT',
    path: '/me/email',
    summary: 'Replaces the address with an unconfirmed one and queues its confirmation mail.',
    access: 'member',
    rateLimit: MEMBER_MAIL_LIMIT,
    body: emailChangeSchema,
    response: userSchema,
  }),
  requestEmailConfirmation: defineEndpoint({
    method: 'POST',
    path: '/me/email/confirmation',
    summary: 'Mails the confirmation link and code again.',
    access: 'member',
    rateLimit: MEMBER_MAIL_LIMIT,
    body: redirectSchema,
    response: emptyResponseSchema,
  }),
  confirmEmail: defineEndpoint({
    method: 'POST',
    path: '/me/email/confirmation/verify',
    summary: 'Confirms the member’s address with a mailed token or code.',
    access: 'member',
    body: mailProofSchema,
    response: userSchema,
  }),
};
