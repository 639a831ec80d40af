import { formatPhone } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { QueryState } from '../../components/QueryState/QueryState';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { useAccount } from '../../services/account/useAccount';
import { useSession } from '../../services/session/useSession';

export function DetailsCard(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'details' });
  const { user, state } = useSession();
  const accountQuery = useAccount();
  return (
    <SectionCard title={t('title')}>
      {user?.phone ? (
        <DetailRow icon="phone-outline" label={t('phone')} value={formatPhone(user.phone)} />
      ) : null}
      {state === 'linked' ? (
        <QueryState query={accountQuery} skeleton={<SkeletonList rowCount={3} rowHeight={20} />}>
          {({ employer, employment }) => (
            <>
              <DetailRow icon="domain" label={t('employer')} value={employer.name} />
              <DetailRow icon="pound" label={t('inn')} value={employer.inn} />
              <DetailRow
                icon="badge-account-outline"
                label={t('personnelNumber')}
                value={employment.personnel_no}
              />
              <AppText variant="caption" color="textSecondary">
                {t('source')}
              </AppText>
            </>
          )}
        </QueryState>
      ) : (
        <DetailRow icon="domain" label={t('employer')} value={t('noEmployer')} />
      )}
    </SectionCard>
  );
}
