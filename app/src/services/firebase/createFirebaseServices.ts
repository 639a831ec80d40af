import { FUNCTIONS_REGION } from '@poluchka/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../../global/AppDependencies';

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
