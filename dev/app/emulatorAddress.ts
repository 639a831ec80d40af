import { getEmulatorPorts, LOOPBACK_HOST } from '../emulatorConfig';

export const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
export const EMULATOR_PORTS = getEmulatorPorts(
  Number(process.env.EXPO_PUBLIC_EMULATOR_PORT_OFFSET ?? 0),
);
