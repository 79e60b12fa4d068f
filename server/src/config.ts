import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const TLS_SSL_MODES = ['require', 'verify-ca', 'verify-full'];

function isLoopback(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

function createUrlSchema(
  protocol: RegExp,
  usesTls: (url: URL) => boolean,
  tlsHint: string,
) {
  return z
    .url({ protocol, abort: true })
    .refine(
      value => isLoopback(value) || usesTls(new URL(value)),
      `must use TLS (${tlsHint}) unless the host is a loopback address`,
    );
}

const httpUrlSchema = createUrlSchema(
  /^https?$/,
  url => url.protocol === 'https:',
  'https://',
);

const smtpUrlSchema = createUrlSchema(
  /^smtps?$/,
  url =>
    url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true',
  'smtps:// or ?requireTLS=true',
);

const databaseUrlSchema = createUrlSchema(
  /^postgres(ql)?$/,
  url => TLS_SSL_MODES.includes(url.searchParams.get('sslmode') ?? ''),
  '?sslmode=verify-full',
);

const databaseConfigSchema = z.object({ DATABASE_URL: databaseUrlSchema });

const configSchema = databaseConfigSchema.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: httpUrlSchema.transform(value => new URL(value).origin),
  TOKEN_SECRET: z
    .string()
    .refine(
      value => Buffer.byteLength(value) >= 32,
      'must be at least 32 bytes long',
    ),
  FILE_DIRECTORY: z.string().min(1),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: z.string().min(3).optional(),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  WHATSAPP_GATEWAY_URL: httpUrlSchema.optional(),
  GATEWAY_TOKEN: z.string().min(1).optional(),
  OPERATOR_NAME: z.string().min(1).optional(),
  OPERATOR_EMAIL: z.email().optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  CODES_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(60),
  STORAGE_GB_PER_USER: z.coerce.number().positive().default(50),
  STORAGE_GB_PER_ORGANISATION: z.coerce.number().positive().default(200),
});

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    const name = issue.path.join('.');
    return `${name}: ${environment[name] === undefined ? 'is required' : issue.message}`;
  });
  throw new ConfigError(messages.join('\n'));
}

/** Throws a ConfigError with one line per invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseEnvironment(configSchema, environment);
  if (!environment.TRUST_PROXY && !isLoopback(config.PUBLIC_URL)) {
    throw new ConfigError(
      'TRUST_PROXY: is required unless PUBLIC_URL is a loopback address. Set it to the number of proxies in front of the server.',
    );
  }
  return config;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

/** Runs an entry point, and reports a ConfigError without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}
