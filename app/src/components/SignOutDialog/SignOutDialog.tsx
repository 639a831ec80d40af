import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../services/session/useSignOut';
import { Dialog } from '../Dialog/Dialog';

interface SignOutDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function SignOutDialog(dialogProps: SignOutDialogProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const signOut = useSignOut();
  return (
    <Dialog
      {...dialogProps}
      title={t('signOut.title')}
      message={t('signOut.message')}
      action={{ label: t('common:signOut'), onPress: signOut }}
    />
  );
}
