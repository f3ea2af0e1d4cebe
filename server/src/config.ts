import { pickBy } from 'es-toolkit';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

function isProxyAddress(address: string): boolean {
  try {
    proxyAddress.compile(address);
    // A bare number would be read as an IPv4 address, not as a count of proxies.
    return !/^\d+$/.test(address);
  } catch {
    return false;
  }
}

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
  // The socket adapter's listening connection has traffic every 5 seconds.
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(10).max(3600).default(60),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: CommaSeparatedList.pipe(
    z.array(z.string().refine(isProxyAddress, 'expected an IP address or a CIDR range')),
  ),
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

/** An empty variable counts as unset. The error names each invalid variable, but no value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = ConfigSchema.safeParse(pickBy(environment, Boolean), {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const reasons = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(`invalid configuration: ${reasons.join('; ')}`);
  }
  return result.data;
}
