import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { MediaStorage } from './features/media/mediaStorage.js';
import type { Mailer } from './mail/mailer.js';
import type { ChangePublisher } from './realtime/changePublisher.js';

/** The dependencies of routes, services and jobs. */
export interface AppContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  publisher: ChangePublisher;
}
