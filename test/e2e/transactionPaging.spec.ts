import { listTransactions } from '@poluchka/domain';
import { createLongHistory } from '../fixtures/longHistory';
import { createAccrualRecord } from '../fixtures/sourceRecords';
import { storeSourceRecords } from '../support/storeSourceRecords';
import { startDocumentReadCounter } from './support/documentReads';
import { expect, test as baseTest } from './support/fixtures';
import { openFromMenu } from './support/navigation';
import { getTransactionRows, listPastDates, scrollThroughList } from './support/transactionList';

const MAX_PAGE_READ_COUNT = 75;

const test = baseTest.extend({
  employee: async ({ backend, employer }, use) =>
    use(await backend.linkEmployee(await backend.enrollEmployee(employer))),
});

async function storeAccruals(backend, employee, dayCount, amounts = {}) {
  const values = { employment_id: employee.employmentId, ...amounts };
  const dates = listPastDates(backend.getToday(employee.employer), dayCount);
  await storeSourceRecords(
    backend,
    dates.map((date) => createAccrualRecord(date, values)),
  );
}

test('scrolling 3,000 operations shows each once, in order, with at most 60 mounted rows', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  test.slow();
  const history = createLongHistory(employee.employmentId, backend.getToday(employer));
  await storeSourceRecords(backend, history);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(getTransactionRows(page).first()).toBeVisible();

  const { ids, maxMountedRowCount } = await scrollThroughList(page);

  expect(ids).toEqual(listTransactions(history, employer.timeZone).map(({ id }) => id));
  expect(ids).toHaveLength(3000);
  expect(maxMountedRowCount).toBeLessThanOrEqual(60);
  await expect(page.getByTestId('sticky-day-header')).toBeInViewport();
  test
    .info()
    .annotations.push({ type: 'maxMountedRowCount', description: String(maxMountedRowCount) });
});

test('a new accrual or a return to the screen reads one page, however many were loaded', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  await storeAccruals(backend, employee, 100);
  const counter = await startDocumentReadCounter(page);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await scrollThroughList(page);
  expect((await counter.takeReads()).length).toBeGreaterThan(100);

  await backend.importAccruals(employee, [
    { work_date: backend.getToday(employer), gross_rub: 777, tax_rub: 0, pension_rub: 0 },
  ]);
  await expect(page.getByText('+777,00 ₽')).toBeAttached();
  expect((await counter.takeReads()).length).toBeLessThanOrEqual(MAX_PAGE_READ_COUNT);
  await expect(page.getByText('Это все операции')).toBeAttached();
  await page.getByTestId('transaction-list').evaluate((list) => (list.scrollTop = 0));
  await expect(getTransactionRows(page).filter({ hasText: '+777,00 ₽' })).toBeInViewport();

  await openFromMenu(page, 'Главная');
  await openFromMenu(page, 'Операции');
  await expect(getTransactionRows(page).first()).toBeVisible();
  expect(await counter.takeReads()).toEqual([]);
});

test('an open detail loads no pages, and the list keeps its scroll position', async ({
  page,
  backend,
  employer,
  employee,
  signIn,
}) => {
  await storeAccruals(backend, employee, 100);
  const dates = listPastDates(backend.getToday(employer), 100);
  const getRecordId = (date) =>
    createAccrualRecord(date, { employment_id: employee.employmentId }).id;
  const counter = await startDocumentReadCounter(page);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  const list = page.getByTestId('transaction-list');
  const row = getTransactionRows(page, `accrual:${getRecordId(dates[4])}`);
  await expect(getTransactionRows(page).first()).toBeVisible();
  await list.evaluate((element) => (element.scrollTop = 600));
  await expect(row).toBeInViewport({ ratio: 1 });
  await counter.takeReads();

  await row.click();
  await expect(page.getByTestId('transaction-fields')).toBeVisible();
  expect((await counter.takeReads()).length).toBeLessThanOrEqual(1);

  await page.getByRole('button', { name: 'Назад' }).click();
  await expect(row).toBeInViewport({ ratio: 1 });
  await expect(list).toHaveJSProperty('scrollTop', 600);
  expect((await scrollThroughList(page)).ids.at(-1)).toContain(getRecordId(dates.at(-1)));
});

test('a filter without matches reads further only on request', async ({
  page,
  backend,
  employee,
  signIn,
}) => {
  await storeAccruals(backend, employee, 200, { tax_kopecks: 0, net_kopecks: 230_000 });
  const counter = await startDocumentReadCounter(page);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await counter.takeReads();

  await page.getByRole('radio', { name: 'Удержания' }).click();
  await expect(page.getByText(/^С .* таких операций нет$/)).toBeVisible();
  expect(await counter.takeReads()).toHaveLength(15);

  await page.getByRole('button', { name: 'Показать более ранние' }).click();
  expect(await counter.takeReads()).toHaveLength(24);
});

test('offline, the list keeps its rows and says why it ends, then continues online', async ({
  page,
  backend,
  employee,
  signIn,
  network,
}) => {
  await storeAccruals(backend, employee, 30);
  await signIn(employee.phone);
  await openFromMenu(page, 'Операции');
  await expect(getTransactionRows(page).first()).toBeVisible();
  const loadButton = page.getByRole('button', { name: 'Показать более ранние' });

  await network.setOffline(true);
  await expect(page.getByTestId('paging-footer')).toContainText('когда появится связь');
  await expect(loadButton).toBeDisabled();
  await expect(getTransactionRows(page).first()).toBeVisible();

  await network.setOffline(false);
  await expect(loadButton).toBeEnabled();
  expect((await scrollThroughList(page)).ids).toHaveLength(60);
});
