import {
  getWithdrawalDisplayStatus,
  type TimeZone,
  type Withdrawal,
  type WithdrawalDisplayStatus,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, spacing, tones } from '../../global/theme';
import { useNow } from '../../services/clock/useNow';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

const STEP_NAMES = ['request', 'transfer', 'credit'] as const;

type StepState = 'completed' | 'active' | 'delayed' | 'failed' | 'notStarted';
type StepFields = Pick<Withdrawal, 'status' | 'created_at' | 'accepted_at' | 'updated_at'>;

const APPEARANCES: Record<StepState, { icon: IconName; iconColor: string; textColor: string }> = {
  completed: {
    icon: 'check-circle',
    iconColor: tones.success.border,
    textColor: colors.textSecondary,
  },
  active: {
    icon: 'progress-clock',
    iconColor: tones.processing.border,
    textColor: tones.processing.text,
  },
  delayed: { icon: 'clock-alert', iconColor: tones.warning.border, textColor: tones.warning.text },
  failed: { icon: 'close-circle', iconColor: tones.danger.border, textColor: tones.danger.text },
  notStarted: {
    icon: 'circle-outline',
    iconColor: colors.outline,
    textColor: colors.textSecondary,
  },
};

const CURRENT_STEP_STATES: Record<WithdrawalDisplayStatus, StepState> = {
  requested: 'active',
  processing: 'active',
  delayed: 'delayed',
  paid: 'completed',
  failed: 'failed',
};

function getStepState(withdrawal: StepFields, stepIndex: number, now: Date): StepState {
  const { status, accepted_at } = withdrawal;
  const isAccepted = status === 'failed' ? accepted_at !== undefined : status !== 'requested';
  const currentIndex = isAccepted ? 2 : 1;
  if (stepIndex !== currentIndex) return stepIndex < currentIndex ? 'completed' : 'notStarted';
  return CURRENT_STEP_STATES[getWithdrawalDisplayStatus(withdrawal, now)];
}

interface WithdrawalStepsProps {
  withdrawal: StepFields;
  /** Defaults to the time zone of the device. */
  timeZone?: TimeZone;
}

export function WithdrawalSteps({ withdrawal, timeZone }: WithdrawalStepsProps): ReactElement {
  const { t } = useTranslation('withdraw');
  const { formatInstant } = useFormatters();
  const now = useNow();
  const completionTimes = [withdrawal.created_at, withdrawal.accepted_at, withdrawal.updated_at];

  return (
    <View role="list" testID="withdrawal-steps">
      {STEP_NAMES.map((name, index) => {
        const state = getStepState(withdrawal, index, now);
        const { icon, iconColor, textColor } = APPEARANCES[state];
        const completedAt = state === 'completed' ? completionTimes[index] : undefined;
        const isLast = index === STEP_NAMES.length - 1;
        return (
          <View key={name} accessible role="listitem" style={styles.step}>
            <View style={styles.marker}>
              <Icon name={icon} color={iconColor} />
              {!isLast && (
                <View
                  style={[styles.connector, state === 'completed' && styles.completedConnector]}
                />
              )}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <AppText
                variant="labelStrong"
                color={state === 'notStarted' ? 'textSecondary' : 'text'}
              >
                {t(`steps.${name}`)}
              </AppText>
              <AppText variant="caption" style={{ color: textColor }}>
                {completedAt ? formatInstant(completedAt, timeZone) : t(`stepStates.${state}`)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    borderRadius: 1,
    backgroundColor: colors.divider,
  },
  completedConnector: { backgroundColor: tones.success.border },
  text: { flex: 1, gap: 2 },
  spacedText: { paddingBottom: spacing.md },
});
