import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice/ErrorNotice';
import { Notice } from '../../components/Notice/Notice';
import { SignOutButton } from '../../components/SignOutDialog/SignOutButton';
import { useInterestRequest } from '../../services/employers/useInterestRequest';

interface NotConnectedCardProps {
  employerName?: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function NotConnectedCard({
  employerName,
  ...emptyStateProps
}: NotConnectedCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const title = employerName ? t('interest.namedTitle', { employerName }) : t('interest.title');
  return (
    <>
      <EmptyState icon="office-building-remove-outline" title={title} {...emptyStateProps} />
      <SignOutButton variant="text" />
    </>
  );
}

export function InterestRequestCard({
  inn,
  employerName,
}: {
  inn: string;
  employerName?: string;
}): ReactElement {
  const { t } = useTranslation('onboarding');
  const { isSaved, submission } = useInterestRequest(inn);
  const action = {
    label: t('interest.submit'),
    isLoading: submission.isPending,
    onPress: submission.mutate,
  };
  return (
    <NotConnectedCard
      employerName={employerName}
      message={t(isSaved ? 'interest.savedMessage' : 'interest.message')}
      action={isSaved ? undefined : action}
    >
      {isSaved ? (
        <Notice tone="success" message={t('interest.saved')} />
      ) : (
        <ErrorNotice error={submission.error} />
      )}
    </NotConnectedCard>
  );
}
