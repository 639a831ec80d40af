import {
  getLinkedPeriod,
  getUtcOffsetHours,
  type Employer,
  type Transaction,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { useFormatters } from '../../global/i18n/useFormatters';

interface TransactionFieldsProps {
  transaction: Transaction;
  employer: Employer;
}

/** A reference is too long for a `DetailRow`, and is selectable so that it can be copied. */
function Reference({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.reference}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant="captionStrong" color="primary">
        {value}
      </AppText>
    </View>
  );
}

export function TransactionFields({ transaction, employer }: TransactionFieldsProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDate, formatDateRange, formatInstant } = useFormatters();
  const { kind, record, date } = transaction;
  const timeZone = employer.time_zone;
  const period = getLinkedPeriod(transaction, employer.pay_days);
  const isFromWithdrawal = kind === 'withdrawal' || kind === 'fee';

  return (
    <>
      <DetailRow icon="tag-outline" label={t('detail.type')} value={t(`detail.kinds.${kind}`)} />
      {isFromWithdrawal ? (
        <>
          <DetailRow
            icon="clock-outline"
            label={t('detail.dateTime')}
            value={formatInstant(record.created_at, timeZone, 'numeric')}
          />
          {record.last4 ? (
            <DetailRow
              icon="credit-card-outline"
              label={t('detail.card')}
              value={`•• ${record.last4}`}
            />
          ) : null}
        </>
      ) : (
        <>
          <DetailRow
            icon="calendar-blank-outline"
            label={t(kind === 'settlement' ? 'detail.payDate' : 'detail.workDate')}
            value={formatDate(date, 'long')}
          />
          {'imported_at' in record && (
            <DetailRow
              icon="clock-outline"
              label={t('detail.importedAt')}
              value={formatInstant(record.imported_at, timeZone, 'numeric')}
            />
          )}
        </>
      )}
      <DetailRow
        icon="calendar-range-outline"
        label={t('detail.period')}
        value={formatDateRange(period.start, period.end, 'long')}
      />
      <DetailRow
        icon={isFromWithdrawal ? 'cellphone' : 'domain'}
        label={t('detail.source')}
        value={isFromWithdrawal ? t('detail.appSource') : employer.name}
      />
      <Divider />
      <Reference label={t('detail.reference')} value={transaction.source_id} />
      {isFromWithdrawal && record.processor_reference ? (
        <Reference label={t('detail.processorReference')} value={record.processor_reference} />
      ) : null}
      <AppText variant="caption" color="textSecondary">
        {t('detail.timeZone', { offset: String(getUtcOffsetHours(timeZone)) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ reference: { gap: 2 } });
