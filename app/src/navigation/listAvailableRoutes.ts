import type { EmploymentStatus } from '@poluchka/domain';
import type { RouteName } from '../global/routes';
import type { Session } from '../services/session/useSession';

const LINKING_ROUTES: RouteName[] = ['EmployerCheck', 'EmployeeMatch'];
/** These routes also accept a previous employment. */
const HISTORY_ROUTES: RouteName[] = [
  'Transactions',
  'TransactionDetail',
  'Deductions',
  'Statement',
];
const ACCOUNT_ROUTES: RouteName[] = [
  'Home',
  'Explainer',
  'Withdraw',
  'WithdrawalResult',
  'PayoutCards',
  'AddCard',
  'PersonalLimit',
  'EarningsCalendar',
  'Analytics',
];

/** The first route is the root of the stack. A route that is not listed cannot be opened. */
export function listAvailableRoutes(
  { state, user }: Session,
  employmentStatus: EmploymentStatus | undefined,
): RouteName[] {
  switch (state) {
    case 'signedOut':
      return ['SignIn'];
    case 'loading':
      return [];
    case 'unmatched':
      return [
        ...LINKING_ROUTES,
        'Profile',
        ...(user?.previous_employment_ids.length ? HISTORY_ROUTES : []),
      ];
    case 'linked':
      return [
        ...ACCOUNT_ROUTES,
        ...HISTORY_ROUTES,
        'Profile',
        ...(employmentStatus === 'ended' ? LINKING_ROUTES : []),
      ];
  }
}
