import type { Employer } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { FormField } from '../../components/FormField/FormField';
import { Hero } from '../../components/Hero/Hero';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Screen } from '../../components/Screen/Screen';
import type { ScreenProps } from '../../global/routes';
import { parseEmployerQuery } from '../../services/employers/parseEmployerQuery';
import { OnboardingSteps } from './OnboardingSteps';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 200;

export function EmployerCheckScreen({ navigation }: ScreenProps<'EmployerCheck'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'errors']);
  const { control, setValue, setFocus } = useForm({ defaultValues: { searchText: '' } });
  const query = parseEmployerQuery(useWatch({ control, name: 'searchText' }));

  function selectEmployer({ connected, inn, name }: Employer): void {
    Keyboard.dismiss();
    if (connected) navigation.navigate('EmployeeMatch', { inn, employerName: name });
    else setValue('searchText', inn);
  }

  function restartSearch(): void {
    setValue('searchText', '');
    setFocus('searchText');
  }

  const searchCard = (
    <Card>
      <FormField
        control={control}
        name="searchText"
        label={t('employer.label')}
        icon="magnify"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        error={query.kind === 'invalidInn' ? t('errors:invalid_inn') : undefined}
        hint={
          query.kind === 'partialInn'
            ? t('employer.missingDigits', { count: query.missingDigitCount })
            : t('employer.hint')
        }
      />
    </Card>
  );

  return (
    <Screen
      hero={
        <Hero overlap={searchCard}>
          <AppText role="heading" variant="headline" color="onPrimary">
            {t('employer.title')}
          </AppText>
          <AppText variant="label" color="onPrimarySecondary">
            {t('employer.subtitle')}
          </AppText>
        </Hero>
      }
    >
      {query.kind === 'inn' || query.kind === 'name' ? (
        <SearchResults query={query} onSelect={selectEmployer} onRestart={restartSearch} />
      ) : (
        <>
          <OfflineNotice />
          <OnboardingSteps />
        </>
      )}
    </Screen>
  );
}
