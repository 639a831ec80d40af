import { expect, test } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createAccrualRecord } from '../fixtures/sourceRecords';
import { fakeServer, getDocsFromServer } from './support/fakeFirestore';
import { advanceTime, pressControl, renderApp } from './support/renderApp';

async function pullToRefresh() {
  const list = within(screen.getByTestId('transactions-screen'));
  fireEvent(list.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

test('pull to refresh on Transactions loads new rows, and a failed refresh keeps them', async () => {
  await renderApp();
  await pressControl('Открыть меню');
  await pressControl('Операции');
  expect(screen.getByText('Операций пока нет')).toBeTruthy();

  fakeServer.setDocument('accruals/1', createAccrualRecord('2026-03-11').data);
  await pullToRefresh();
  expect(screen.getByText('+2 300,00 ₽')).toBeTruthy();

  getDocsFromServer.mockRejectedValueOnce(new Error('The query failed'));
  await pullToRefresh();
  expect(screen.getByText(/Не удалось обновить список/)).toBeTruthy();
  expect(screen.getByText('+2 300,00 ₽')).toBeTruthy();
});

test('a failed PDF export shows a message and can be repeated', async () => {
  const { statementExporter } = await renderApp();
  await pressControl('Выписка');

  statementExporter.exportPdf.mockRejectedValueOnce(new Error('The disk is full'));
  await pressControl('Поделиться PDF');
  expect(screen.getByText(/Не удалось создать PDF/)).toBeTruthy();

  await pressControl('Поделиться PDF');
  expect(screen.queryByText(/Не удалось создать PDF/)).toBeNull();
  expect(statementExporter.exportPdf).toHaveBeenCalledTimes(2);
});

test('no PDF is written when the user leaves Statement before the operations arrive', async () => {
  const { statementExporter } = await renderApp();
  await pressControl('Выписка');
  const responseDelayMs = 5000;
  getDocsFromServer.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve({ docs: [] }), responseDelayMs)),
  );

  await pressControl('Поделиться PDF');
  await pressControl('Назад');
  await advanceTime(responseDelayMs);

  expect(statementExporter.exportPdf).not.toHaveBeenCalled();
});
