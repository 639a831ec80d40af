import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceNotices } from '../../components/AccountNotices/BalanceNotices';
import { RestrictionNotice } from '../../components/AccountNotices/RestrictionNotice';
import { AccountScreen } from '../../components/AccountScreen/AccountScreen';
import { Button } from '../../components/Button/Button';
import { Reveal } from '../../components/Reveal/Reveal';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { ROUTE_ICONS } from '../../global/routeIcons';
import type { ScreenProps } from '../../global/routes';
import { FormulaCard } from './FormulaCard';
import { TermsCard } from './TermsCard';

export function ExplainerScreen({ navigation }: ScreenProps<'Explainer'>): ReactElement {
  const { t } = useTranslation('explainer');
  return (
    <AccountScreen skeleton={<SkeletonList rowCount={2} rowHeight={240} />}>
      {(account) =>
        account.employment.status === 'ended' ? (
          <>
            <RestrictionNotice account={account} />
            <BalanceNotices account={account} />
          </>
        ) : (
          <>
            <RestrictionNotice account={account} />
            <Reveal>
              <FormulaCard account={account} />
            </Reveal>
            <BalanceNotices account={account} />
            <Reveal index={1}>
              <TermsCard employer={account.employer} />
            </Reveal>
            <Button
              variant="outlined"
              icon={ROUTE_ICONS.PersonalLimit}
              label={t('openPersonalLimit')}
              onPress={() => navigation.navigate('PersonalLimit')}
            />
          </>
        )
      }
    </AccountScreen>
  );
}
