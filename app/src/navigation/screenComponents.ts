import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '../global/routes';
import { AddCardScreen } from '../screens/AddCard/AddCardScreen';
import { AnalyticsScreen } from '../screens/Analytics/AnalyticsScreen';
import { DeductionsScreen } from '../screens/Deductions/DeductionsScreen';
import { EarningsCalendarScreen } from '../screens/EarningsCalendar/EarningsCalendarScreen';
import { EmployeeMatchScreen } from '../screens/EmployeeMatch/EmployeeMatchScreen';
import { EmployerCheckScreen } from '../screens/EmployerCheck/EmployerCheckScreen';
import { ExplainerScreen } from '../screens/Explainer/ExplainerScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PayoutCardsScreen } from '../screens/PayoutCards/PayoutCardsScreen';
import { PersonalLimitScreen } from '../screens/PersonalLimit/PersonalLimitScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StatementScreen } from '../screens/Statement/StatementScreen';
import { TransactionDetailScreen } from '../screens/TransactionDetail/TransactionDetailScreen';
import { TransactionsScreen } from '../screens/Transactions/TransactionsScreen';
import { WithdrawScreen } from '../screens/Withdraw/WithdrawScreen';
import { WithdrawalResultScreen } from '../screens/WithdrawalResult/WithdrawalResultScreen';

export const SCREEN_COMPONENTS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  SignIn: SignInScreen,
  EmployerCheck: EmployerCheckScreen,
  EmployeeMatch: EmployeeMatchScreen,
  Home: HomeScreen,
  Explainer: ExplainerScreen,
  Withdraw: WithdrawScreen,
  WithdrawalResult: WithdrawalResultScreen,
  PayoutCards: PayoutCardsScreen,
  AddCard: AddCardScreen,
  PersonalLimit: PersonalLimitScreen,
  Transactions: TransactionsScreen,
  TransactionDetail: TransactionDetailScreen,
  Statement: StatementScreen,
  EarningsCalendar: EarningsCalendarScreen,
  Deductions: DeductionsScreen,
  Analytics: AnalyticsScreen,
  Profile: ProfileScreen,
};
