import { FUNCTIONS_REGION } from '@poluchka/domain';
import firebaseConfig from '../firebase.dev.json';

/** Firebase never connects a `demo-` project to a real service. */
export const DEV_PROJECT_ID = 'demo-poluchka';
export const LOOPBACK_HOST = '127.0.0.1';

interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export function getEmulatorPorts(portOffset: number): EmulatorPorts {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    auth: auth.port + portOffset,
    firestore: firestore.port + portOffset,
    functions: functions.port + portOffset,
  };
}

const MAX_PORT_OFFSET = 50_000;

/** Returns EMULATOR_PORT_OFFSET, which lets several sets of emulators run on one machine. */
export function getPortOffset(defaultOffset = 0): number {
  const text = process.env.EMULATOR_PORT_OFFSET;
  const portOffset = text ? Number(text) : defaultOffset;
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(`EMULATOR_PORT_OFFSET=${text} is not an integer from 0 to ${MAX_PORT_OFFSET}`);
  }
  return portOffset;
}

/** Returns the URL of a function in the emulator that the environment of this process selects. */
export function getFunctionUrl(functionName: string): string {
  const host = process.env.EMULATOR_PUBLIC_HOST ?? LOOPBACK_HOST;
  const port = getEmulatorPorts(getPortOffset()).functions;
  return `http://${host}:${port}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
