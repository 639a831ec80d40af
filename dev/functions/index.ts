import { FUNCTIONS_REGION } from '@poluchka/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { serveFakeCardForm } from '../../test/fakes/fakeCardForm';
import { createFakeDependencies } from './fakeDependencies';

initializeApp();

export const {
  requestCode,
  verifyCode,
  matchEmployment,
  setPersonalLimit,
  deleteAccount,
  createCardSession,
  processWithdrawal,
  reconcileWithdrawals,
  importPayroll,
  closeDuePeriods,
} = createFunctions(createFakeDependencies(getFirestore(), () => new Date()));

export const fakeCardForm = onRequest({ region: FUNCTIONS_REGION }, serveFakeCardForm);
