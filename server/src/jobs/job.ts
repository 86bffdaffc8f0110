import type { Context } from '../context.ts';
import type { Dependencies } from '../dependencies.ts';

/** Recurring work. A failed run is retried, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** In UTC. */
  cron: string;
  run: (context: Context, dependencies: Dependencies) => Promise<unknown>;
}
