import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, type Auth } from 'firebase/auth';

/** Connects a new client app to the Auth emulator. Release it with `deleteApp(auth.app)`. */
export function connectClientAuth(projectId: string): Auth {
  const auth = getAuth(initializeApp({ projectId, apiKey: 'emulator' }, randomUUID()));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  return auth;
}
