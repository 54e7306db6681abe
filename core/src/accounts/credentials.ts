import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAIL_CODE_LENGTH = 6;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

// NFKC converts the full-width letters and digits of Japanese and Chinese keyboards.
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((email) => z.regexes.email.test(email), 'invalid_email');

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const existingPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH)
  .refine((password) => password !== '', 'required');

export const mailCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .refine((code) => code.length === MAIL_CODE_LENGTH && /^\d+$/.test(code), 'invalid_mail_code');

export const signUpCredentialsSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const credentialsSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export type PasswordCredentials = z.output<typeof credentialsSchema>;

export const passwordChangeSchema = z.object({
  password: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

/** Shows that the caller has read a mail: the link's `token`, or `email` with the mailed `code`. */
export const mailProofSchema = z
  .object({
    token: z.string().max(200).optional(),
    email: emailSchema.optional(),
    code: mailCodeSchema.optional(),
  })
  .refine(({ token, email, code }) => Boolean(token || (email && code)), {
    error: 'required',
    path: ['code'],
  });
export type MailProof = z.output<typeof mailProofSchema>;

/** The answer to `address_unconfirmed`: the account's password, or a new account at the address. */
export const addressClaimSchema = z.object({
  password: existingPasswordSchema.optional(),
  takeAddress: z.boolean().optional(),
});
export type AddressClaim = z.output<typeof addressClaimSchema>;
