import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Notice } from '../../components/Notice/Notice';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { QueryState } from '../../components/QueryState/QueryState';
import { Reveal } from '../../components/Reveal/Reveal';
import { Screen } from '../../components/Screen/Screen';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { ScreenProps } from '../../global/routes';
import { useAccount } from '../../services/account/useAccount';
import { useCardDescription } from '../../services/cards/useCardDescription';
import { useCards } from '../../services/cards/useCards';
import { useConnectivity } from '../../services/network/useConnectivity';
import { SavedCardRow } from './SavedCardRow';

export function PayoutCardsScreen({ navigation }: ScreenProps<'PayoutCards'>): ReactElement {
  const { t } = useTranslation('cards');
  const { isOffline } = useConnectivity();
  const cardsQuery = useCards();
  const describeCard = useCardDescription(useAccount().data);

  return (
    <Screen
      testID="cards-screen"
      onRefresh={cardsQuery.refetch}
      footer={
        <>
          {isOffline && (
            <AppText variant="caption" align="center">
              {t('offline')}
            </AppText>
          )}
          <Button
            icon="plus"
            label={t('add')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('AddCard')}
          />
        </>
      }
    >
      <QueryState query={cardsQuery} skeleton={<SkeletonList rowCount={2} rowHeight={120} />}>
        {(cards) => (
          <>
            <OfflineNotice syncedAt={cardsQuery.dataUpdatedAt} onRetry={cardsQuery.refetch} />
            {cards.length === 0 && (
              <EmptyState
                icon="credit-card-plus-outline"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
            {cards.map((card, index) => (
              <Reveal key={card.id} index={index}>
                <SavedCardRow card={card} {...describeCard(card)} isOnlyCard={cards.length === 1} />
              </Reveal>
            ))}
            {cards.some((card) => describeCard(card).holdText) && (
              <Notice tone="warning" icon="shield-lock-outline" message={t('hold.message')} />
            )}
            <AppText variant="caption" color="textSecondary" align="center">
              {t('securityNote')}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
