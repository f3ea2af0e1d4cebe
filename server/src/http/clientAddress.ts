import type { Context } from 'hono';
import proxyAddress from 'proxy-addr';
import type { AppEnv } from './router.ts';

/** Returns the caller's IP address. X-Forwarded-For counts only from `TRUSTED_PROXIES`. */
export function getClientAddress(c: Context<AppEnv>): string {
  return proxyAddress(c.env.incoming, c.var.app.config.TRUSTED_PROXIES);
}
