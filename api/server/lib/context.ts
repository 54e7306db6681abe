import { createSecretKey, type KeyObject } from 'node:crypto';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import { createDatabase, createPool, type Database } from './database';
import { createLogger } from './logger';
import { createMediaStore, type MediaStore } from './mediaStore/mediaStore';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import type { ReceiptVerifier } from './receiptVerifier';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface ServerServices {
  clock: Clock;
  receiptVerifier?: ReceiptVerifier;
  logger?: Logger;
}

/** The dependencies of routes, services and jobs. */
export interface ServerContext extends ServerServices {
  settings: Settings;
  logger: Logger;
  db: Database;
  /** The connections of `db`, for hot paths and for libraries that take a pool. */
  pool: pg.Pool;
  authKey: KeyObject;
  mediaStore: MediaStore;
  rateLimiter: RateLimiter;
}

export function createContext(settings: Settings, services: ServerServices): ServerContext {
  const logger = services.logger ?? createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger, settings.DATABASE_POOL_SIZE);
  return {
    ...services,
    settings,
    logger,
    pool,
    db: createDatabase(pool),
    authKey: createSecretKey(settings.AUTH_SECRET, 'utf8'),
    mediaStore: createMediaStore(settings),
    rateLimiter: createRateLimiter(pool),
  };
}
