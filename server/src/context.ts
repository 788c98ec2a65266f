import type { Pool } from 'pg';
import type { Config } from './config';
import type { TimeLimits } from './limits';
import type { Services } from './services';

/** What every group of routes is given. */
export interface Context {
  config: Config;
  services: Services;
  pool: Pool;
  timeLimits: TimeLimits;
}
