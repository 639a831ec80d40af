import type { RouteName } from './routes';

/** The icon of a route wherever it is linked: in the menu, on Home and in Profile. */
export const ROUTE_ICONS = {
  Home: 'home-outline',
  Transactions: 'swap-vertical',
  EarningsCalendar: 'calendar-month-outline',
  Analytics: 'chart-bar',
  Deductions: 'percent-outline',
  Statement: 'file-document-outline',
  PayoutCards: 'credit-card-outline',
  PersonalLimit: 'tune-variant',
  Profile: 'account-circle-outline',
} as const satisfies Partial<Record<RouteName, string>>;
