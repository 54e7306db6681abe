import { MAIL_LINK_PATHS, type MailPurpose } from '@sumbi/core/accounts/mailLinks';
import type { Href } from 'expo-router';

export const AUTH_PATH_PREFIX = '/auth/';

export const accountRoutes = {
  profileSetup: '/auth/profile-setup',
  email: '/settings/email',
  password: '/settings/password',
  /** The form for the code that was mailed to `email`. */
  mailCode: (purpose: MailPurpose, email: string): Href => ({
    pathname: `/${MAIL_LINK_PATHS[purpose]}`,
    params: { email },
  }),
} as const;

/** `token` and `client` come from a mailed link, and `email` from `accountRoutes.mailCode`. */
export type MailRouteParams = { token?: string; client?: string; email?: string };
