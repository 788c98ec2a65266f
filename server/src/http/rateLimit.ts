import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal, type RefusalCode } from '@/rules/refusals';
import type { Database } from '../database/query';
import { RATES } from '../limits';

const IPV6_NETWORK_BYTES = 8;

// Some proxies forward a client as 192.0.2.1:5000 or [2001:db8::1]:5000.
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

interface RateLimit {
  /** Counts one use by `who`, and refuses once there have been too many. */
  spend: (who: string) => Promise<void>;
  refund: (who: string) => Promise<void>;
}

/**
 * Counts in PostgreSQL, so that all API processes share one allowance. On a
 * transaction's connection, a use counts only if the transaction commits.
 */
export function createRateLimit(
  db: Database,
  name: keyof typeof RATES,
  refusal: RefusalCode = 'too_many_requests'
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATES[name].times,
    duration: RATES[name].minutes * 60,
  });

  // Keys are hashed, so the table holds no address.
  return {
    spend: async (who) => {
      await limiter.consume(hash('sha256', who)).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes ? new Refusal(refusal) : reason;
      });
    },
    refund: async (who) => {
      await limiter.reward(hash('sha256', who));
    },
  };
}

/** An IPv4 address, or an IPv6 network: one subscriber has all of its addresses. */
export function clientOf({ ip }: FastifyRequest): string {
  const [, ipv4, ipv6] = WITH_PORT.exec(ip) ?? [];
  const address = ipv4 ?? ipv6 ?? ip;
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr
    .process(address)
    .toByteArray()
    .slice(0, IPV6_NETWORK_BYTES)
    .join('.');
}
