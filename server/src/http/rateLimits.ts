import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from '../context';
import { Refusal } from '../errors';

/** Calls a minute from one address. 0 lifts the limit. */
export interface RateLimits {
  publicCalls: number;
  signIn: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = { publicCalls: 600, signIn: 20 };

export interface Limiter {
  /** Counts the call, and refuses it when there have been too many. */
  count(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  uncount(request: FastifyRequest): Promise<void>;
}

interface LimiterOptions {
  max: number;
  minutes?: number;
  /** What is counted. By default, the caller's address. */
  keyGenerator?: (request: FastifyRequest) => string;
}

export function createLimiter(api: Api, { minutes = 1, ...options }: LimiterOptions): Limiter {
  const check = api.createRateLimit({ ...options, timeWindow: minutes * 60_000 });
  return {
    async count(request, reply) {
      if (options.max === 0) return;
      const usage = await check(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      const wait = Math.ceil(usage.ttlInSeconds / 60);
      throw new Refusal(
        429,
        `Too many tries. Wait ${wait === 1 ? 'a minute' : `${wait} minutes`}.`
      );
    },
    async uncount(request) {
      await check(request, { refund: true });
    },
  };
}
