import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import type { AppDependencies } from '../../app/src/global/AppDependencies';
import { createDeviceAdapters } from '../../app/src/services/device/createDeviceAdapters';
import { createFirebaseServices } from '../../app/src/services/firebase/createFirebaseServices';
import { DEV_PROJECT_ID } from '../emulatorConfig';
import { createBrowserAdapters } from './createBrowserAdapters';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorAddress';

export function createDevDependencies(): AppDependencies {
  const { sessionPersistence, ...adapters } =
    Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters();

  const firebase = createFirebaseServices(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    sessionPersistence,
  );
  connectAuthEmulator(firebase.auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

  return { firebase, crashReporter: { reportError: (error) => console.error(error) }, ...adapters };
}
