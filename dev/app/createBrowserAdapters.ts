import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';
import type { PlatformAdapters } from '../../app/src/services/device/createDeviceAdapters';
import { browserStatementExporter } from './browserStatementExporter';
import { IframeCardFormHost } from './IframeCardFormHost';

export function createBrowserAdapters(): PlatformAdapters {
  // By default the web player of Lottie loads this file from a CDN.
  setWasmUrl(Asset.fromModule(lottieWasm).uri);

  return {
    sessionPersistence: browserLocalPersistence,
    statementExporter: browserStatementExporter,
    CardFormHost: IframeCardFormHost,
    haptics: { playFeedback: (feedback) => console.debug(`Haptic feedback: ${feedback}`) },
    deviceAuthenticator: {
      isAvailable: async () => true,
      authenticateUser: async ({ message }) => window.confirm(message),
    },
  };
}
