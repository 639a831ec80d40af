import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

/** `auditEvents/{id}`: a change made by an operator, or to an account. */
export const auditEventSchema = z.object({
  action: z.string(),
  /** The operating system user of the operator, or a uid. */
  actor: z.string(),
  /** The id of the changed document. */
  subject_id: idSchema,
  details: z.record(z.string(), z.unknown()),
  created_at: instantSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
