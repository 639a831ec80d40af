import { personnelNumberSchema } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { birthDateTextSchema } from '../../components/BirthDateField/birthDateTextSchema';
import { BirthDateField } from '../../components/BirthDateField/BirthDateField';
import { Button } from '../../components/Button/Button';
import { EmployerCard } from '../../components/EmployerCard/EmployerCard';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { createFormResolver } from '../../components/FormField/createFormResolver';
import { FormField } from '../../components/FormField/FormField';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Screen } from '../../components/Screen/Screen';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { useAppDependencies } from '../../global/AppDependencies';
import type { ScreenProps } from '../../global/routes';
import { useCallable } from '../../services/firebase/callables';

const matchFormSchema = z.object({
  personnelNo: personnelNumberSchema,
  birthDate: birthDateTextSchema,
});

export function EmployeeMatchScreen({ route }: ScreenProps<'EmployeeMatch'>): ReactElement {
  const { inn, employerName } = route.params;
  const { t } = useTranslation('onboarding');
  const { haptics } = useAppDependencies();
  const match = useCallable('matchEmployment');
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: createFormResolver(matchFormSchema),
    defaultValues: { personnelNo: '', birthDate: '' },
  });
  // After a match, the screen stays mounted until the user document changes the routes.
  const isSubmitting = match.isPending || match.isSuccess;

  const submitForm = handleSubmit((values) => {
    if (isSubmitting) return;
    Keyboard.dismiss();
    match.mutate({ inn, ...values }, { onError: () => haptics.playFeedback('error') });
  });

  // With the keyboard open, the footer has no space for the refusal.
  function clearRefusal(): void {
    if (match.isError) match.reset();
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={match.error} />
          <Button label={t('match.submit')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <OfflineNotice />
      <EmployerCard employer={{ inn, name: employerName, connected: true }} />
      <SectionCard title={t('match.title')} subtitle={t('match.subtitle')}>
        <FormField
          control={control}
          name="personnelNo"
          label={t('match.personnelNumber')}
          icon="badge-account-horizontal-outline"
          hint={t('match.personnelNumberHint')}
          error={formState.errors.personnelNo && t('match.personnelNumberInvalid')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onFocus={clearRefusal}
          onSubmitEditing={() => setFocus('birthDate')}
        />
        <BirthDateField
          control={control}
          name="birthDate"
          onFocus={clearRefusal}
          onSubmitEditing={() => void submitForm()}
        />
      </SectionCard>
    </Screen>
  );
}
