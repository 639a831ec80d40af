import { formatPhone, SECOND_MS } from '@poluchka/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { spacing, tones, typography } from '../../app/src/global/theme';
import { sessionStore } from '../../app/src/services/session/sessionStore';
import { fetchLatestLoginCode, type LoginCodeMessage } from './fetchLatestLoginCode';

const POLL_INTERVAL_MS = SECOND_MS;

/** Returns the latest message that was sent after this hook mounted. */
function useNewLoginCode(): LoginCodeMessage | null {
  const [message, setMessage] = useState<LoginCodeMessage | null>(null);
  useEffect(() => {
    let initialMessage: LoginCodeMessage | null | undefined;
    function pollOutbox(): void {
      fetchLatestLoginCode().then(
        (latestMessage) => {
          if (initialMessage === undefined) initialMessage = latestMessage;
          if (latestMessage?.id !== initialMessage?.id) setMessage(latestMessage);
        },
        // The sign-in screen reports an unreachable emulator itself.
        () => (initialMessage ??= null),
      );
    }
    pollOutbox();
    const timer = setInterval(pollOutbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return message;
}

function NewLoginCode(): ReactElement | null {
  const message = useNewLoginCode();
  if (!message) return null;
  return (
    <Text role="status" selectable style={styles.notice} testID="login-code-notice">
      Dev SMS to {formatPhone(message.phone)}: <Text style={styles.code}>{message.code}</Text>
    </Text>
  );
}

export function LoginCodeNotice(): ReactElement | null {
  return useStore(sessionStore).userId === null ? <NewLoginCode /> : null;
}

const styles = StyleSheet.create({
  notice: {
    ...typography.label,
    padding: spacing.xs,
    paddingTop: spacing.xs + (initialWindowMetrics?.insets.top ?? 0),
    textAlign: 'center',
    color: tones.warning.text,
    backgroundColor: tones.warning.tint,
  },
  code: { fontWeight: '700', letterSpacing: 1 },
});
