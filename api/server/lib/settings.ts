import { existsSync } from 'node:fs';
import { z } from 'zod';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const DATABASE_URL_HINT = 'must be a URL such as postgres://user:password@localhost:5432/sumbi';

export const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
  DATABASE_POOL_SIZE: z.coerce.number('must be a whole number').int().min(1).default(10),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://sumbi.example').transform((url) =>
    url.replace(/\/+$/, ''),
  ),
  AUTH_SECRET: z.string('must be set').min(32, 'must have at least 32 random characters'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example:465'),
  MAIL_FROM: z.string('must be set').includes('@', 'must contain an e-mail address'),
  MEDIA_DIR: z.string('must name a directory'),
  MEDIA_S3_URL: createUrlSchema(/^https?$/, 'https://key:secret@store.example/bucket').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a whole number').int().min(0).default(0),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** A problem that the operator must fix. It is printed without a stack trace. */
export class SetupError extends Error {}

/** A blank variable counts as unset. Otherwise `PORT=` would be 0, and `HOST=` every interface. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SetupError(`Invalid settings:\n${lines.join('\n')}`);
}

/** Adds the variables in `.env` to `process.env`. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}
