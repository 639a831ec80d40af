import {
  CALLABLE_ERROR_CODES,
  callableRequestSchemas,
  FUNCTIONS_REGION,
  type CallableErrorCode,
  type CallableErrorDetails,
  type CallableName,
  type CallableRequestData,
  type CallableResponses,
  type User,
} from '@poluchka/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as z from 'zod';

const STATUS_BY_CODE: Partial<Record<CallableErrorCode, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  invalid_phone: 'invalid-argument',
  invalid_inn: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  rate_limited: 'resource-exhausted',
  resend_too_soon: 'resource-exhausted',
  code_locked: 'resource-exhausted',
  sms_unavailable: 'unavailable',
  processor_unavailable: 'unavailable',
};

/** `message` is for developers and must not contain personal data; the app translates `details.code`. */
export function createRefusal(details: CallableErrorDetails, message: string): HttpsError {
  return new HttpsError(STATUS_BY_CODE[details.code] ?? 'failed-precondition', message, details);
}

function parseRequestData<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequestData<Name> {
  const result = callableRequestSchemas[name].safeParse(data);
  if (result.success) return result.data as CallableRequestData<Name>;
  const issueMessage = result.error.issues[0]?.message;
  const code = CALLABLE_ERROR_CODES.find((value) => value === issueMessage) ?? 'invalid_request';
  throw createRefusal({ code }, z.prettifyError(result.error));
}

/** Defines a callable whose data is validated with the schema that the app also uses. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    data: CallableRequestData<Name>,
    request: CallableRequest<unknown>,
  ) => Promise<CallableResponses[Name]>,
  secrets: CallableOptions['secrets'] = [],
): CallableFunction<unknown, Promise<CallableResponses[Name]>> {
  return onCall({ region: FUNCTIONS_REGION, secrets }, async (request) =>
    handleRequest(parseRequestData(name, request.data), request),
  );
}

export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth)
    throw createRefusal({ code: 'unauthenticated' }, 'The request has no ID token');
  return request.auth.uid;
}

/** An ID token outlives account deletion by up to an hour, so callables check the stored user too. */
export function requireActiveUser(snapshot: DocumentSnapshot<User>): User {
  const user = snapshot.data();
  if (user?.status !== 'active') {
    throw createRefusal({ code: 'unauthenticated' }, `uid=${snapshot.id} has no active account`);
  }
  return user;
}
