import { z } from 'zod';

const CommaSeparatedList = z
  .string()
  .default('')
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

const ConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  STORAGE_DIRECTORY: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: CommaSeparatedList,
  CLIENT_ADDRESS_LIMIT_FACTOR: z.coerce.number().int().min(1).max(10_000).default(1),
  APP_ID: z.string().default('com.firmhand.app'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: CommaSeparatedList.pipe(
    z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i, 'expected a SHA-256 fingerprint')),
  ),
  APP_STORE_URL: z.url().optional(),
  PLAY_STORE_URL: z.url().optional(),
});

export type Config = z.infer<typeof ConfigSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = ConfigSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`invalid configuration\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
