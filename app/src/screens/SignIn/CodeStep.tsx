import { formatPhone, LOGIN_CODE_LENGTH } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { Notice } from '../../components/Notice/Notice';
import { formatCountdown } from '../../global/i18n/formatters';
import { sizes, spacing } from '../../global/theme';
import { getErrorDetails } from '../../services/firebase/errorDetails';
import { CodeInput } from './CodeInput';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

function StatusText({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.status}>
      <AppText variant="label" color="textSecondary" align="center" style={styles.statusText}>
        {children}
      </AppText>
    </View>
  );
}

function ResendControl({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation('onboarding');
  if (flow.isVerifying) return <StatusText>{t('code.verifying')}</StatusText>;
  if (flow.lockSeconds > 0) {
    const countdown = formatCountdown(flow.lockSeconds);
    return <StatusText>{t('code.lockEndsIn', { countdown })}</StatusText>;
  }
  if (flow.resendSeconds > 0) {
    const countdown = formatCountdown(flow.resendSeconds);
    return <StatusText>{t('code.resendIn', { countdown })}</StatusText>;
  }
  return (
    <Button
      variant="outlined"
      label={t('code.resend')}
      isLoading={flow.isRequestingCode}
      onPress={() => flow.requestCode(flow.phone)}
    />
  );
}

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common', 'errors']);
  const isCodeIncorrect = getErrorDetails(flow.error).code === 'code_incorrect';
  // A refused code is cleared, so a complete code with an error was never checked.
  const canRetry = flow.error !== null && flow.code.length === LOGIN_CODE_LENGTH;

  return (
    <StepCard
      title={t('code.title')}
      subtitle={t('code.subtitle', { phone: formatPhone(flow.phone) })}
    >
      <CodeInput
        label={t('code.label')}
        value={flow.code}
        isInvalid={isCodeIncorrect && flow.code === ''}
        onChange={flow.changeCode}
      />
      {flow.lockSeconds > 0 && (
        <Notice tone="danger" icon="lock-outline" message={t('errors:code_locked')} />
      )}
      <ErrorNotice error={flow.error} />
      {canRetry && <Button label={t('common:retry')} onPress={flow.retryVerification} />}
      <View style={styles.actions}>
        <ResendControl flow={flow} />
        <Button variant="text" label={t('code.changePhone')} onPress={flow.returnToPhoneStep} />
      </View>
    </StepCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.sm },
  status: { minHeight: sizes.button, justifyContent: 'center' },
  statusText: { fontVariant: ['tabular-nums'] },
});
