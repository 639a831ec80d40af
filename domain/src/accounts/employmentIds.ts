import type { User } from '../documents/user';

/** Lists the current employment of `user`, if any, and then the previous ones. */
export function listEmploymentIds(user: User): string[] {
  return [user.employment_id, ...user.previous_employment_ids].filter((id) => id !== null);
}
