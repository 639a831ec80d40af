import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { birthDateTextSchema } from '../../components/BirthDateField/birthDateTextSchema';
import { BirthDateField } from '../../components/BirthDateField/BirthDateField';
import { Button } from '../../components/Button/Button';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { createFormResolver } from '../../components/FormField/createFormResolver';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

const birthDateFormSchema = z.object({ birthDate: birthDateTextSchema });

export function BirthDateStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(birthDateFormSchema),
    defaultValues: { birthDate: '' },
  });
  const submitForm = handleSubmit(({ birthDate }) => flow.submitBirthDate(birthDate));

  return (
    <StepCard title={t('birthDate.title')} subtitle={t('errors:birth_date_required')}>
      <BirthDateField
        control={control}
        name="birthDate"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={flow.error} />
      <Button label={t('birthDate.submit')} isLoading={flow.isVerifying} onPress={submitForm} />
      <Button variant="text" label={t('code.changePhone')} onPress={flow.returnToPhoneStep} />
    </StepCard>
  );
}
