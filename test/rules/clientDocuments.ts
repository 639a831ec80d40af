import { randomUUID } from 'node:crypto';
import { serverTimestamp, type DocumentData } from 'firebase/firestore';
import { createFakeCardToken } from '../fakes/fakeCards';
import type { EmployeeWithCard } from '../support/withdrawalBuilders';

export function createWithdrawalData(employee: EmployeeWithCard): DocumentData {
  return {
    user_id: employee.userId,
    employment_id: employee.employmentId,
    card_id: employee.cardId,
    amount_kopecks: 1_000_00,
    fee_kopecks: employee.employer.feeKopecks,
    request_id: randomUUID(),
    status: 'requested',
    created_at: serverTimestamp(),
  };
}

export function createCardData(userId: string): DocumentData {
  return {
    user_id: userId,
    last4: '4242',
    processor_token: createFakeCardToken('succeed', userId),
    is_default: false,
    created_at: serverTimestamp(),
  };
}

export function createInterestRequestData(userId: string, inn: string): DocumentData {
  return { user_id: userId, employer_inn: inn, created_at: serverTimestamp() };
}

/** Lists `[description, data]` for the changes that invalidate any client document. */
export function listMalformedVariants(data: DocumentData): [string, DocumentData][] {
  return [
    ['an extra field', { ...data, role: 'admin' }],
    ['a past created_at', { ...data, created_at: new Date('2000-01-01') }],
    ['a future created_at', { ...data, created_at: new Date('2200-01-01') }],
    ...Object.entries(data).flatMap(([key, value]): [string, DocumentData][] => [
      [`no ${key}`, Object.fromEntries(Object.entries(data).filter(([name]) => name !== key))],
      [`a null ${key}`, { ...data, [key]: null }],
      [`${key} of another type`, { ...data, [key]: typeof value === 'string' ? 4242 : `${value}` }],
    ]),
  ];
}
