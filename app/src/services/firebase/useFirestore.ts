import type { Firestore } from 'firebase/firestore';
import { useAppDependencies } from '../../global/AppDependencies';

export function useFirestore(): Firestore {
  return useAppDependencies().firebase.firestore;
}
