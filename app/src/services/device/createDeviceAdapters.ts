import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { AppDependencies } from '../../global/AppDependencies';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceHaptics } from './deviceHaptics';
import { deviceStatementExporter } from './deviceStatementExporter';
import { secureSessionStorage } from './secureSessionStorage';
import { WebViewCardFormHost } from './WebViewCardFormHost';

export interface PlatformAdapters extends Omit<AppDependencies, 'firebase' | 'crashReporter'> {
  sessionPersistence: Persistence;
}

export function createDeviceAdapters(): PlatformAdapters {
  return {
    sessionPersistence: getReactNativePersistence(secureSessionStorage),
    statementExporter: deviceStatementExporter,
    CardFormHost: WebViewCardFormHost,
    haptics: deviceHaptics,
    deviceAuthenticator,
  };
}
