import type { Kopecks } from '@poluchka/domain';
import type { StackScreenProps } from '@react-navigation/stack';

/** Without `employmentId`, a history screen shows the current employment. */
type HistoryParams = { employmentId?: string } | undefined;

export type RootStackParamList = {
  SignIn: undefined;
  EmployerCheck: undefined;
  EmployeeMatch: { inn: string; employerName: string };
  Home: undefined;
  Explainer: undefined;
  Withdraw: { amountKopecks: Kopecks } | undefined;
  WithdrawalResult: { withdrawalId: string };
  PayoutCards: undefined;
  AddCard: undefined;
  PersonalLimit: undefined;
  Transactions: HistoryParams;
  TransactionDetail: { employmentId: string; transactionId: string };
  Statement: HistoryParams;
  EarningsCalendar: undefined;
  Deductions: HistoryParams;
  Analytics: undefined;
  Profile: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParamList, Name>;
