import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { AppEnv } from './router.ts';

const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the caller's IPv4 address, or its IPv6 /64 prefix, because one subscriber holds every
 * address of that prefix. X-Forwarded-For counts only from `TRUSTED_PROXIES`.
 */
export function getClientAddress(c: Context<AppEnv>): string {
  const text = proxyAddress(c.env.incoming, c.var.app.config.TRUSTED_PROXIES);
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  return ipaddr.process(text).toNormalizedString().split(':', IPV6_PREFIX_GROUP_COUNT).join(':');
}
