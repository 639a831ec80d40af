import type { ReactElement } from 'react';
import { get, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type FormFieldProps } from '../FormField/FormField';
import { applyDateMask } from '../FormField/applyDateMask';

/** The form validates the value with `birthDateTextSchema`. */
export function BirthDateField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormFieldProps<Values, Output>, 'label' | 'icon' | 'error'>,
): ReactElement {
  const { t } = useTranslation('onboarding');
  const { control, name } = fieldProps;
  const { errors } = useFormState({ control, name });
  return (
    <FormField
      label={t('birthDate.label')}
      placeholder={t('birthDate.placeholder')}
      icon="calendar-outline"
      keyboardType="number-pad"
      returnKeyType="done"
      applyMask={applyDateMask}
      error={get(errors, name) ? t('birthDate.invalid') : undefined}
      {...fieldProps}
    />
  );
}
