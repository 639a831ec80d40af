import type { Auth } from 'firebase-admin/auth';
import type { SmsGateway } from '../gateways/SmsGateway';
import type { ServerContext } from '../platform/serverContext';

export interface AuthContext extends ServerContext {
  auth: Auth;
  smsGateway: SmsGateway;
  /** A function, because a secret has no value while the functions are being deployed. */
  getLoginCodeSecret(): string;
}
