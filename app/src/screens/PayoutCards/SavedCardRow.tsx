import { getHostDate } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Dialog } from '../../components/Dialog/Dialog';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { IconButton } from '../../components/IconButton/IconButton';
import { ListCard } from '../../components/ListCard/ListCard';
import { StatusBadge } from '../../components/StatusBadge/StatusBadge';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import { deleteCard, setDefaultCard, type SavedCard } from '../../services/cards/cardWrites';
import { useCardMutation } from '../../services/cards/useCards';
import { useConnectivity } from '../../services/network/useConnectivity';

interface SavedCardRowProps {
  card: SavedCard;
  title: string;
  holdText: string | null;
  isOnlyCard: boolean;
}

export function SavedCardRow({
  card,
  title,
  holdText,
  isOnlyCard,
}: SavedCardRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const { formatDate } = useFormatters();
  const { isOffline } = useConnectivity();
  const defaultMutation = useCardMutation(setDefaultCard);
  const deletion = useCardMutation(deleteCard);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { id, last4, created_at } = card;

  function openDialog(): void {
    deletion.reset();
    setIsDialogVisible(true);
  }

  function closeDialog(): void {
    setIsDialogVisible(false);
  }

  return (
    <>
      <ListCard
        icon={holdText ? 'credit-card-clock-outline' : 'credit-card-outline'}
        tone={holdText ? 'warning' : 'info'}
        title={title}
        subtitle={holdText ?? t('addedOn', { date: formatDate(getHostDate(created_at), 'long') })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('deletion.label', { last4 })}
            isDisabled={isOffline}
            onPress={openDialog}
          />
        }
        style={styles.card}
        testID={`card-${last4}`}
      >
        {card.is_default ? (
          <StatusBadge tone="success" icon="check" label={t('default')} />
        ) : (
          <Button
            variant="outlined"
            label={t('makeDefault')}
            isDisabled={isOffline}
            isLoading={defaultMutation.isPending}
            onPress={() => defaultMutation.mutate(id)}
          />
        )}
        <ErrorNotice error={defaultMutation.error} />
      </ListCard>
      <Dialog
        isVisible={isDialogVisible}
        animation="warning"
        title={t('deletion.title', { last4 })}
        message={t(isOnlyCard ? 'deletion.onlyCard' : 'deletion.message')}
        action={{
          label: t('deletion.confirm'),
          variant: 'destructive',
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(id, { onSuccess: closeDialog }),
        }}
        onDismiss={closeDialog}
      >
        <ErrorNotice error={deletion.error} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
