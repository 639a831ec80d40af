export interface SmsGateway {
  /** Rejects when the provider did not accept the message, or did not answer before the timeout. */
  sendLoginCode(phone: string, code: string): Promise<void>;
}
