export const MAIL_PURPOSES = ['sign_in', 'confirm_email', 'reset_password'] as const;
export type MailPurpose = (typeof MAIL_PURPOSES)[number];

/** The prefix of the phone app's deep links. It matches `scheme` in the Expo config. */
export const APP_LINK_PREFIX = 'sumbi://';

/** The route that a mail's link opens, relative to the web origin or to APP_LINK_PREFIX. */
export const MAIL_LINK_PATHS: Record<MailPurpose, string> = {
  sign_in: 'auth/verify',
  confirm_email: 'auth/verify',
  reset_password: 'auth/reset-password',
};
