import type { LogEntry } from 'firebase-functions/logger';
import type { PayoutProcessor } from '../gateways/PayoutProcessor';
import type { ServerContext } from '../platform/serverContext';

export interface PayoutContext extends ServerContext {
  payoutProcessor: PayoutProcessor;
  /** Defaults to Cloud Logging. */
  writeLog?: (entry: LogEntry) => void;
}
