import {
  countDaysBetween,
  createStatementFormSchema,
  formatNumericDate,
  getPresetRange,
  STATEMENT_PRESETS,
  type DateRange,
  type StatementFormValues,
  type StatementRangeError,
} from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { applyDateMask } from '../../components/FormField/applyDateMask';
import { createFormResolver } from '../../components/FormField/createFormResolver';
import { FormField } from '../../components/FormField/FormField';
import { Grid } from '../../components/Grid/Grid';
import { Notice } from '../../components/Notice/Notice';
import { PreviousEmployerNotice } from '../../components/PreviousEmployerNotice/PreviousEmployerNotice';
import { Screen } from '../../components/Screen/Screen';
import { Tile } from '../../components/Tile/Tile';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useStatementExport } from '../../services/statement/useStatementExport';
import { RangeCalendar } from './RangeCalendar';

const DATE_FIELDS = [
  { name: 'start', icon: 'calendar-start-outline' },
  { name: 'end', icon: 'calendar-end-outline' },
] as const;
/** Fits the icon and a whole date at the default text size. */
const MIN_FIELD_WIDTH = 162;

function formatRange({ start, end }: DateRange): StatementFormValues {
  return { start: formatNumericDate(start), end: formatNumericDate(end) };
}

export function StatementForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['statement', 'common']);
  const { language, formatDateRange } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { isOffline } = useConnectivity();
  const { exportStatement, isPending, failure } = useStatementExport(account, language);
  const { today } = account;

  const schema = createStatementFormSchema(today);
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: formatRange(getPresetRange('last_3_months', today)),
  });
  const range = schema.safeParse(useWatch({ control })).data;

  function selectRange(selectedRange: DateRange): void {
    const values = formatRange(selectedRange);
    for (const { name } of DATE_FIELDS) setValue(name, values[name]);
    void trigger();
  }

  const footer = (
    <>
      {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={t('offline')} />}
      {failure && !isOffline && <Notice tone="danger" message={t(failure)} />}
      <Button
        label={t('share')}
        icon="share-variant-outline"
        isDisabled={isOffline}
        isLoading={isPending}
        onPress={() => void handleSubmit(exportStatement)()}
      />
    </>
  );

  return (
    <Screen footer={footer} testID="statement-screen">
      <PreviousEmployerNotice account={account} />
      <View role="radiogroup" aria-label={t('presetsLabel')}>
        <Grid gap={spacing.sm}>
          {STATEMENT_PRESETS.map((preset) => {
            const presetRange = getPresetRange(preset, today);
            return (
              <Tile
                key={preset}
                label={t(`presets.${preset}`)}
                isSelected={presetRange.start === range?.start && presetRange.end === range.end}
                onPress={() => selectRange(presetRange)}
              />
            );
          })}
        </Grid>
      </View>
      <View style={styles.fields}>
        {DATE_FIELDS.map(({ name, icon }) => {
          const error = formState.errors[name]?.message as StatementRangeError | undefined;
          return (
            <View key={name} style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
              <FormField
                control={control}
                name={name}
                icon={icon}
                label={t(`fields.${name}`)}
                placeholder={t('datePlaceholder')}
                inputMode="numeric"
                applyMask={applyDateMask}
                error={error && t(`rangeErrors.${error}`)}
                // A rule spans both fields, so an edit of either validates the whole form.
                onChangeText={(text) =>
                  text.length === t('datePlaceholder').length && void trigger()
                }
                onBlur={() => void trigger()}
              />
            </View>
          );
        })}
      </View>
      <RangeCalendar today={today} range={range} onRangeChange={selectRange} />
      {range && (
        <Notice
          icon="file-document-outline"
          title={formatDateRange(range.start, range.end, 'long')}
          message={t('summary', {
            days: t('common:days', { count: countDaysBetween(range.start, range.end) + 1 }),
          })}
          testID="statement-summary"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
