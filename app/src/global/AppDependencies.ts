import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createContext, use, type ComponentType } from 'react';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface StatementExporter {
  /** Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes the extension. */
  exportPdf(document: { html: string; fileName: string }): Promise<void>;
  removeGeneratedFiles(): Promise<void>;
}

export interface CardFormHostProps {
  formUrl: string;
  /** Receives only messages from the origin of `formUrl`. */
  onMessage(text: string): void;
  onError(): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export type HapticFeedback = 'selection' | 'confirm' | 'success' | 'error';

export interface Haptics {
  /** Returns at once and never throws. */
  playFeedback(feedback: HapticFeedback): void;
}

export interface DeviceAuthenticator {
  /** Resolves to true when the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the system prompt. */
  authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

/** What an entry point passes to `App`. */
export interface AppDependencies {
  firebase: FirebaseServices;
  statementExporter: StatementExporter;
  CardFormHost: ComponentType<CardFormHostProps>;
  crashReporter: CrashReporter;
  haptics: Haptics;
  deviceAuthenticator: DeviceAuthenticator;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  const dependencies = use(AppDependenciesContext);
  if (!dependencies) throw new Error('useAppDependencies requires an AppDependenciesContext value');
  return dependencies;
}
