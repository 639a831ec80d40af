import type { ServerContext } from '../platform/serverContext';

export interface OperatorContext extends ServerContext {
  /** The operating system user, for `auditEvents`. */
  actor: string;
}

/** Connects to Firestore, runs `action`, and prints its result: an object or an array of rows. */
export type CommandRunner = (
  action: (context: OperatorContext) => Promise<object>,
) => Promise<void>;
