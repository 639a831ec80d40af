import { resolvePersonalLimit } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard/ListCard';
import { ROUTE_ICONS } from '../../global/routeIcons';
import type { Account } from '../../services/account/useAccount';

interface PersonalLimitLinkProps {
  account: Account;
  onPress: () => void;
}

export function PersonalLimitLink({ account, onPress }: PersonalLimitLinkProps): ReactElement {
  const { t } = useTranslation(['profile', 'shell']);
  const isOff =
    resolvePersonalLimit(account.employment.personal_limit, account.now).limit_pct === null;
  return (
    <ListCard
      icon={ROUTE_ICONS.PersonalLimit}
      title={t('shell:routes.PersonalLimit')}
      subtitle={
        isOff
          ? t('personalLimit.off')
          : t('personalLimit.value', { percent: String(account.limitPct) })
      }
      hasChevron
      onPress={onPress}
    />
  );
}
