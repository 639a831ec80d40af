import type { ReactElement } from 'react';
import { useErrorMessage } from '../../global/i18n/useErrorMessage';
import { getErrorDetails } from '../../services/firebase/errorDetails';
import { Notice } from '../Notice/Notice';

/** Explains the error of a mutation. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Notice tone="danger" message={getErrorMessage(getErrorDetails(error))} />;
}
