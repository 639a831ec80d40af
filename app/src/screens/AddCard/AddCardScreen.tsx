import { cardFormMessageSchema, type CardFormMessage } from '@poluchka/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { Notice } from '../../components/Notice/Notice';
import { QueryState } from '../../components/QueryState/QueryState';
import { Screen } from '../../components/Screen/Screen';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { showToast } from '../../components/Toast/Toast';
import { useAppDependencies } from '../../global/AppDependencies';
import { useErrorMessage } from '../../global/i18n/useErrorMessage';
import type { ScreenProps } from '../../global/routes';
import { spacing } from '../../global/theme';
import { saveCard } from '../../services/cards/cardWrites';
import { useCardMutation } from '../../services/cards/useCards';
import { useCallable } from '../../services/firebase/callables';
import { getErrorDetails, isNetworkError } from '../../services/firebase/errorDetails';

/** The form can post other messages, which are not necessarily JSON. */
function parseFormMessage(text: string): CardFormMessage | undefined {
  try {
    return cardFormMessageSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function AddCardScreen({ navigation }: ScreenProps<'AddCard'>): ReactElement {
  const { t } = useTranslation('cards');
  const { CardFormHost } = useAppDependencies();
  const getErrorMessage = useErrorMessage();
  const {
    mutate: createSession,
    data: session,
    error: sessionError,
  } = useCallable('createCardSession');
  const saving = useCardMutation(saveCard);
  const [hasFormFailed, setHasFormFailed] = useState(false);
  const hasToken = useRef(false);

  useEffect(() => createSession({}), [createSession]);

  function reloadForm(): void {
    setHasFormFailed(false);
    createSession({});
  }

  function saveToken(message: CardFormMessage): void {
    saving.mutate(message, {
      onSuccess() {
        showToast(t('form.saved', { last4: message.last4 }));
        navigation.goBack();
      },
    });
  }

  function handleMessage(text: string): void {
    const message = parseFormMessage(text);
    if (!message || hasToken.current) return;
    hasToken.current = true;
    saveToken(message);
  }

  function renderError(title: string, error: Error | null, onRetry: () => void): ReactElement {
    return (
      <Screen>
        <ErrorState
          title={title}
          message={error ? getErrorMessage(getErrorDetails(error)) : t('form.checkConnection')}
          isOffline={isNetworkError(error)}
          onRetry={onRetry}
        />
      </Screen>
    );
  }

  // The retry reuses the token, so the user does not enter the card again.
  if (saving.isError)
    return renderError(t('form.saveFailed'), saving.error, () => saveToken(saving.variables));
  if (sessionError || hasFormFailed)
    return renderError(t('form.loadFailed'), sessionError, reloadForm);

  return (
    <Screen isScrollable={false} testID="add-card-screen">
      <Notice
        icon="lock-outline"
        message={t(saving.isIdle ? 'securityNote' : 'form.saving')}
        style={styles.notice}
      />
      <QueryState
        query={{ data: saving.isIdle ? session : undefined, isError: false, refetch: reloadForm }}
        skeleton={<SkeletonList rowCount={2} rowHeight={56} />}
        fallbackStyle={styles.fallback}
      >
        {({ formUrl }) => (
          <SafeAreaView edges={['bottom']} style={styles.form}>
            <CardFormHost
              formUrl={formUrl}
              onMessage={handleMessage}
              onError={() => setHasFormFailed(true)}
            />
          </SafeAreaView>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
  fallback: { padding: spacing.lg },
  form: { flex: 1 },
});
