import type { ReactElement } from 'react';
import { AppText } from '../AppText/AppText';
import { useAnnouncement } from '../Notice/useAnnouncement';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no `error`. */
  hint?: string;
  align?: 'left' | 'center';
}

export function FieldMessage({ error, hint, align }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'textSecondary'}
      align={align}
    >
      {error || hint}
    </AppText>
  );
}
