import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { Reveal } from '../../components/Reveal/Reveal';
import { Screen } from '../../components/Screen/Screen';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SignOutButton } from '../../components/SignOutDialog/SignOutButton';
import { APP_VERSION } from '../../global/config';
import type { ScreenProps } from '../../global/routes';
import { useAccount } from '../../services/account/useAccount';
import { useSession } from '../../services/session/useSession';
import { AccountDeletion } from './AccountDeletion';
import { DetailsCard } from './DetailsCard';
import { IdentityHero } from './IdentityHero';
import { PersonalLimitLink } from './PersonalLimitLink';
import { PreviousEmployerCard } from './PreviousEmployerCard';
import { SettingsCard } from './SettingsCard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('profile');
  const previousEmploymentIds = useSession().user?.previous_employment_ids ?? [];
  const account = useAccount().data;

  return (
    <Screen
      hero={<IdentityHero status={account?.employment.status} overlap={<DetailsCard />} />}
      testID="profile-screen"
    >
      <OfflineNotice syncedAt={account?.syncedAt} />
      {account && account.employment.status !== 'ended' && (
        <Reveal index={0}>
          <PersonalLimitLink
            account={account}
            onPress={() => navigation.navigate('PersonalLimit')}
          />
        </Reveal>
      )}
      <Reveal index={1}>
        <SettingsCard />
      </Reveal>
      {previousEmploymentIds.length > 0 && <SectionHeader title={t('previousEmployers.title')} />}
      {previousEmploymentIds.map((employmentId) => (
        <PreviousEmployerCard
          key={employmentId}
          employmentId={employmentId}
          onOpenRoute={(name) => navigation.navigate(name, { employmentId })}
        />
      ))}
      <SignOutButton variant="outlined" />
      <AccountDeletion />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('version', { version: APP_VERSION })}
      </AppText>
    </Screen>
  );
}
