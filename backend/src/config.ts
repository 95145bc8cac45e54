/** The server's settings, read from the environment and validated once. */
import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .transform((value) => value.split(',').map((entry) => entry.trim()));

const httpUrl = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  SESSION_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(4),
  CORS_ORIGINS: commaSeparatedList.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PUBLIC_URL: httpUrl.optional(),
  WEBHOOK_SECRET: z.string().min(32).optional(),
  SMS_WEBHOOK_URL: httpUrl.optional(),
  PUSH_WEBHOOK_URL: httpUrl.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  EMAIL_FROM: z.string().optional(),
  GOOGLE_CLIENT_IDS: commaSeparatedList.optional(),
  HOURLY_SIGN_IN_REQUESTS_PER_IP: z.coerce.number().int().min(1).default(3000),
});

export type Config = z.output<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each missing or invalid variable. An empty value is missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(`Invalid environment variables:\n${lines.join('\n')}`);
  }
  return result.data;
}
