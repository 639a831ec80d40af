import { callableRequestSchemas, formatPhone } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../components/Button/Button';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { createFormResolver } from '../../components/FormField/createFormResolver';
import { FormField } from '../../components/FormField/FormField';
import { applyPhoneMask } from './applyPhoneMask';
import { ConsentField } from './ConsentField';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

const phoneFormSchema = callableRequestSchemas.requestCode.extend({
  hasConsent: z.boolean().refine(Boolean),
});

export function PhoneStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(phoneFormSchema),
    // `flow.phone` is set only by an earlier submission of this form, which required the consent.
    defaultValues: { phone: formatPhone(flow.phone), hasConsent: flow.phone !== '' },
  });
  const submitForm = handleSubmit(({ phone }) => flow.requestCode(phone));

  return (
    <StepCard title={t('phone.title')} subtitle={t('phone.subtitle')}>
      <FormField
        control={control}
        name="phone"
        label={t('phone.label')}
        icon="cellphone"
        placeholder="+7 900 000-00-00"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        applyMask={applyPhoneMask}
        error={formState.errors.phone && t('errors:invalid_phone')}
        onSubmitEditing={() => void submitForm()}
      />
      <Controller
        control={control}
        name="hasConsent"
        render={({ field, fieldState }) => (
          <ConsentField
            isChecked={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <ErrorNotice error={flow.error} />
      <Button label={t('phone.submit')} isLoading={flow.isRequestingCode} onPress={submitForm} />
    </StepCard>
  );
}
