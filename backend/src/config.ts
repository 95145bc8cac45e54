/** The server's settings, read from the environment and validated once. */
import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .transform((value) => value.split(',').map((entry) => entry.trim()));

const httpUrl = z.url({ protocol: /^https?$/ });
const port = z.coerce.number().int().min(0).max(65_535);
const seconds = z.coerce.number().max(secondsInDay);
const timeoutSeconds = seconds.min(0.001);

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const trustedProxies = z.union(
  [z.coerce.number().int().min(0), commaSeparatedList.pipe(z.array(proxyAddress))],
  'expected the number of proxies, or a list of their addresses or subnets',
);

// The cors package reads '*' inside a list as a literal origin.
const corsOrigins = commaSeparatedList.transform((origins) =>
  origins.includes('*') ? '*' : origins,
);

export const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SESSION_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  PORT: port.default(4000),
  TRUST_PROXY: trustedProxies.default(0),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(4),
  REQUEST_TIMEOUT_SECONDS: timeoutSeconds.default(60),
  // 10 MB take 839 seconds at 100 kbit/s.
  UPLOAD_TIMEOUT_SECONDS: timeoutSeconds.default(900),
  STATEMENT_TIMEOUT_SECONDS: timeoutSeconds.default(30),
  SHUTDOWN_DELAY_SECONDS: seconds.min(0).default(0),
  SHUTDOWN_TIMEOUT_SECONDS: timeoutSeconds.default(60),
  CORS_ORIGINS: corsOrigins.optional(),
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

type Environment = Record<string, string | undefined>;

const DEPENDENT_SETTINGS: { name: keyof Config; requiredBy: keyof Config }[] = [
  { name: 'WEBHOOK_SECRET', requiredBy: 'SMS_WEBHOOK_URL' },
  { name: 'WEBHOOK_SECRET', requiredBy: 'PUSH_WEBHOOK_URL' },
  { name: 'EMAIL_FROM', requiredBy: 'SMTP_URL' },
  { name: 'PUBLIC_URL', requiredBy: 'SMTP_URL' },
];

export class ConfigError extends Error {}

function listInconsistencies(variables: Environment): string[] {
  const messages = DEPENDENT_SETTINGS.filter(
    ({ name, requiredBy }) => variables[requiredBy] && !variables[name],
  ).map(({ name, requiredBy }) => `${name} must be set when ${requiredBy} is set`);
  const ports = environmentSchema
    .pick({ PORT: true, METRICS_PORT: true })
    .safeParse(variables).data;
  if (ports?.METRICS_PORT && ports.METRICS_PORT === ports.PORT) {
    messages.push(`METRICS_PORT must differ from PORT (${ports.PORT})`);
  }
  return messages;
}

/**
 * Throws a `ConfigError` that names each missing, invalid or inconsistent variable. An empty value
 * is missing.
 */
export function parseConfig(environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: config, error } = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  const messages = [
    ...(error?.issues ?? []).map((issue) => `${issue.path.join('.')}: ${issue.message}`),
    ...listInconsistencies(variables),
  ];
  if (!config || messages.length > 0) {
    throw new ConfigError(`Invalid environment variables:\n${messages.join('\n')}`);
  }
  return config;
}
