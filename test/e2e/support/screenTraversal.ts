import { addCalendarDays, listDates, type Language } from '@poluchka/domain';
import { expect, type Locator, type Page } from '@playwright/test';
import { messagesByNamespace as messages } from '../../../app/src/global/i18n/messagesByNamespace';
import type { RouteName } from '../../../app/src/global/routes';
import type { TestEmployee } from '../../support/payrollBuilders';
import { createRandomInn } from '../../support/randomData';
import type { TestBackend } from '../../support/testBackend';
import { openFromMenu } from './navigation';
import { getLatestLoginCode } from './signIn';

interface Traversal {
  page: Page;
  backend: TestBackend;
  language: Language;
  /** Called for each state of each screen, after it has loaded. */
  onScreen(route: RouteName, stateName: string): Promise<void>;
}

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getInput = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Creates an unmatched employee with long names, a card and a seven-digit available amount. */
async function createEmployeeWithLongValues(backend: TestBackend): Promise<TestEmployee> {
  const employer = await backend.createEmployer({
    name: 'ООО «Верхнекедровский машиностроительный производственный комбинат»',
  });
  const employee = await backend.enrollEmployee(employer, {
    fullName: 'Константинопольская-Преображенская Александра Владиславовна',
  });
  const today = backend.getToday(employer);
  const amounts = { gross_rub: '987654.32', tax_rub: '128395.00', pension_rub: '215703.70' };
  await backend.importAccruals(
    employee,
    listDates(addCalendarDays(today, -5), today).map((date) => ({ work_date: date, ...amounts })),
  );
  await backend.addCard((await backend.signIn(employee.phone)).userId);
  return employee;
}

async function visitState(
  { page, onScreen }: Traversal,
  route: RouteName,
  content: Locator,
  stateName = 'default',
) {
  await expect(content.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByTestId('error-state')).toHaveCount(0);
  await onScreen(route, stateName);
}

async function traverseOnboarding(traversal: Traversal, employee: TestEmployee) {
  const { page, backend, language } = traversal;
  const text = messages.onboarding[language];
  await page.goto('/');
  await visitState(traversal, 'SignIn', getInput(page, text.phone.label));
  await getButton(page, text.consent.open).click();
  await visitState(traversal, 'SignIn', page.getByRole('dialog'), 'consent');
  await getButton(page, text.consent.accept).click();
  await getInput(page, text.phone.label).fill(employee.phone);
  await getButton(page, text.phone.submit).click();
  await visitState(traversal, 'SignIn', getInput(page, text.code.label), 'code');
  await getInput(page, text.code.label).fill(await getLatestLoginCode(backend, employee.phone));

  const searchInput = getInput(page, text.employer.label);
  await visitState(traversal, 'EmployerCheck', searchInput);
  await searchInput.fill(createRandomInn());
  await visitState(traversal, 'EmployerCheck', getButton(page, text.interest.submit), 'unknown');
  await searchInput.fill(employee.employer.inn);
  const resultCard = page.getByRole('button', { name: employee.employer.inn });
  await visitState(traversal, 'EmployerCheck', resultCard, 'connected');
  await resultCard.click();

  await getInput(page, text.match.personnelNumber).fill(employee.personnelNo);
  await getButton(page, text.match.submit).click();
  await visitState(traversal, 'EmployeeMatch', page.getByRole('alert'), 'invalid');
  await getInput(page, text.birthDate.label).fill(employee.birthDate);
  await getButton(page, text.match.submit).click();
}

async function traverseWithdrawal(traversal: Traversal) {
  const { page, language } = traversal;
  const [home, withdraw] = [messages.home[language], messages.withdraw[language]];
  await visitState(traversal, 'Home', page.getByTestId('available-amount'));
  await getButton(page, home.withdraw).click();
  await getInput(page, withdraw.amount.label).fill('1234567,89');
  await visitState(traversal, 'Withdraw', page.getByTestId('withdrawal-cost'));
  await getButton(page, withdraw.confirm).click();
  await visitState(traversal, 'WithdrawalResult', page.getByText(withdraw.result.paid.title));
  await getButton(page, withdraw.goHome).click();
  await getButton(page, home.openExplainer).click();
  await visitState(traversal, 'Explainer', page.getByTestId('formula-withdrawn'));
  await getButton(page, messages.common[language].back).click();
}

async function traverseMenu(traversal: Traversal) {
  const { page, language } = traversal;
  const { routes } = messages.shell[language];
  const common = messages.common[language];

  async function visitMenuRoute(route: RouteName, contentTestId: string | RegExp) {
    await openFromMenu(page, routes[route]);
    await visitState(traversal, route, page.getByTestId(contentTestId));
  }

  async function visitChildRoute(route: RouteName, link: Locator, contentTestId: string) {
    await link.click();
    await visitState(traversal, route, page.getByTestId(contentTestId));
    await getButton(page, common.back).click();
  }

  await getButton(page, common.openMenu).click();
  await visitState(traversal, 'Home', page.getByRole('dialog'), 'menu');
  await getButton(page, routes.Home).click();

  await visitMenuRoute('Transactions', 'transaction-list');
  const withdrawalCard = page
    .getByTestId('transaction-list')
    .getByTestId(/^transaction:withdrawal/);
  await visitChildRoute('TransactionDetail', withdrawalCard, 'transaction-fields');
  await visitMenuRoute('EarningsCalendar', /^month-summary/);
  await visitMenuRoute('Analytics', 'daily-chart');
  await visitMenuRoute('Deductions', 'deductions-year');
  await visitMenuRoute('Statement', 'statement-summary');
  await visitMenuRoute('PayoutCards', /^card-\d/);
  await visitChildRoute('AddCard', getButton(page, messages.cards[language].add), 'card-form');
  await visitMenuRoute('Profile', 'profile-screen');
  const limitLink = page.getByRole('button', { name: routes.PersonalLimit });
  await visitChildRoute('PersonalLimit', limitLink, 'personal-limit-screen');
  await getButton(page, messages.profile[language].deletion.open).click();
  await visitState(traversal, 'Profile', page.getByRole('dialog'), 'deletion');
}

/** Opens every screen of the app, in the order in which a new user reaches them. */
export async function traverseScreens(traversal: Traversal): Promise<void> {
  await traverseOnboarding(traversal, await createEmployeeWithLongValues(traversal.backend));
  await traverseWithdrawal(traversal);
  await traverseMenu(traversal);
}
