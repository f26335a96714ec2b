import type { AppServices } from '@/types/services';

import type { Database } from './storage/database';

/** The host's services with the database opened. It is the first parameter of every use case. */
export interface ServiceContext extends Omit<AppServices, 'openConnection'> {
  database: Database;
}
