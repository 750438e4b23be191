import type { ServerContext } from './context';
import type { Router } from './http/router';

/** A side effect, queued in the transaction that causes it and retried until it succeeds. */
export interface Job {
  name: string;
  /** Receives the id of a row, which may be gone by now. It may run more than once. */
  run: (context: ServerContext, id: string) => Promise<void>;
}

/** Does whatever is due by the clock. It runs each minute in every server process. */
export interface ScheduledTask {
  name: string;
  run: (context: ServerContext) => Promise<void>;
}

export interface Feature {
  registerRoutes?: (router: Router, context: ServerContext) => void;
  jobs?: Job[];
  scheduledTasks?: ScheduledTask[];
  /** The feature's sections of a member's data download. */
  exportMemberData?: (context: ServerContext, memberId: string) => Promise<object>;
}
