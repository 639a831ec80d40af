import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../../global/AppDependencies';

export const deviceAuthenticator: DeviceAuthenticator = {
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
  async authenticateUser({ message, cancelLabel }) {
    return (await authenticateAsync({ promptMessage: message, cancelLabel })).success;
  },
};
