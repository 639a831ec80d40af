import type { ErrorEvent } from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const satisfies (keyof ErrorEvent)[];

/**
 * Copies only fields that cannot hold user data. No pattern finds every name or amount in free
 * text, so an exception keeps its type, stack trace and Firebase error code, and loses its message.
 */
export function scrubEvent(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown },
): ErrorEvent {
  const { app, os, device } = event.contexts ?? {};
  return {
    ...Object.fromEntries(EVENT_FIELDS.map((field) => [field, event[field]])),
    type: undefined,
    // The name of a device often contains the name of its owner.
    contexts: { app, os, device: { manufacturer: device?.manufacturer, model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        value: originalException instanceof FirebaseError ? originalException.code : '[removed]',
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}
