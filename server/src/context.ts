import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Company } from './modules/company/company.schemas.ts';
import type { Role } from './modules/members/roles.ts';
import type { Realtime } from './realtime/realtime.ts';
import type { FileStorage } from './storage/fileStorage.ts';
import type { WorkQueues } from './workQueues.ts';

/** What every service function may use. Inside a transaction, `db` is that transaction. */
export interface AppContext {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  realtime: Realtime;
  rateLimiter: RateLimiter;
  fileStorage: FileStorage;
  workQueues: WorkQueues;
}

/** The context of a request by a signed-in user. */
export interface UserContext extends AppContext {
  userId: string;
  sessionId: string;
}

/** The context of a request by an active member of `company`. */
export interface MemberContext extends UserContext {
  companyId: string;
  company: Company;
  role: Role;
}

/** What a query needs to stay inside one company. */
export type CompanyScope = Pick<MemberContext, 'db' | 'companyId'>;
