import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { QueryState } from '../../components/QueryState/QueryState';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Tile } from '../../components/Tile/Tile';
import { colors, radii, spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';
import type { SavedCard } from '../../services/cards/cardWrites';
import { useCardDescription } from '../../services/cards/useCardDescription';

interface CardPickerProps {
  account: Account;
  query: UseQueryResult<SavedCard[]>;
  selectedCardId: string | undefined;
  onSelect: (cardId: string) => void;
  onAdd: () => void;
}

export function CardPicker({
  account,
  query,
  selectedCardId,
  onSelect,
  onAdd,
}: CardPickerProps): ReactElement {
  const { t } = useTranslation(['withdraw', 'cards']);
  const describeCard = useCardDescription(account);

  function renderCard(card: SavedCard): ReactElement {
    const { title, holdText } = describeCard(card);
    const isSelected = card.id === selectedCardId;
    return (
      <Tile
        key={card.id}
        icon={holdText ? 'credit-card-clock-outline' : 'credit-card-outline'}
        label={title}
        caption={holdText ?? (card.is_default ? t('cards:default') : undefined)}
        isSelected={isSelected}
        onPress={() => onSelect(card.id)}
        trailing={
          isSelected ? (
            <Icon name="check-circle" />
          ) : (
            <Icon name="circle-outline" color={colors.outline} />
          )
        }
      />
    );
  }

  return (
    <SectionCard
      title={t('destination')}
      trailing={
        selectedCardId !== undefined && (
          <View style={styles.addButton}>
            <IconButton icon="plus" label={t('cards:add')} onPress={onAdd} />
          </View>
        )
      }
    >
      <QueryState query={query} skeleton={<Skeleton height={64} radius={radii.control} />}>
        {(cards) =>
          cards.length === 0 ? (
            <AppText variant="label" color="textSecondary">
              {t('noCards')}
            </AppText>
          ) : (
            <View role="radiogroup" aria-label={t('destination')} style={styles.cards}>
              {cards.map(renderCard)}
            </View>
          )
        }
      </QueryState>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of the card.
  addButton: { margin: -10 },
  cards: { gap: spacing.sm },
});
