import type { RateLimitRule } from '@sumbi/core/contract/endpoint';
import { ApiError } from '@sumbi/core/contract/errors';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeSha256 } from './digest';

export interface NamedRateLimitRule extends RateLimitRule {
  name: string;
}

/** Uses its own pool connection, so call it outside transactions. */
export interface RateLimiter {
  /** Counts one attempt of `subject` and throws `rate_limited` past the rule's limit. */
  consumePoint(rule: NamedRateLimitRule, subject: string): Promise<void>;
  resetPoints(rule: NamedRateLimitRule, subject: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const limiters = new Map<string, RateLimiterPostgres>();

  function getLimiter(rule: NamedRateLimitRule): RateLimiterPostgres {
    const limiter =
      limiters.get(rule.name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: rule.name,
        points: rule.points,
        duration: rule.durationSec,
      });
    limiters.set(rule.name, limiter);
    return limiter;
  }

  return {
    async consumePoint(rule, subject) {
      try {
        await getLimiter(rule).consume(computeSha256(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError('rate_limited', { details: { retryAfterSec } });
      }
    },
    async resetPoints(rule, subject) {
      await getLimiter(rule).delete(computeSha256(subject));
    },
  };
}
