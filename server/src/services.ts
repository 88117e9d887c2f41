import {openDatabase, type Database} from './db/database';
import {createLog, type Log} from './log';
import {createMailer, type Mailer} from './mail/mailer';
import {createMediaLinks, type MediaLinks} from './media/links';
import {createNetworks, type Networks} from './networks';
import type {Settings} from './settings';

/** What routes and jobs depend on. */
export interface Services {
  settings: Settings;
  log: Log;
  db: Database;
  mailer: Mailer;
  links: MediaLinks;
  networks: Networks;
}

export function createServices(settings: Settings): Services {
  const log = createLog(settings.LOG_LEVEL);
  return {
    settings,
    log,
    db: openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log),
    mailer: createMailer(settings),
    links: createMediaLinks(settings),
    networks: createNetworks(settings),
  };
}
