import type { AppDependencies } from '../../global/AppDependencies';
import { readAppConfig } from '../../global/config';
import { createSentryReporter } from '../crashReporting/createSentryReporter';
import { createFirebaseServices } from '../firebase/createFirebaseServices';
import { createDeviceAdapters } from './createDeviceAdapters';

export function createDeviceDependencies(): AppDependencies {
  const { firebaseOptions, sentryDsn } = readAppConfig();
  const { sessionPersistence, ...adapters } = createDeviceAdapters();
  return {
    crashReporter: createSentryReporter(sentryDsn),
    firebase: createFirebaseServices(firebaseOptions, sessionPersistence),
    ...adapters,
  };
}
