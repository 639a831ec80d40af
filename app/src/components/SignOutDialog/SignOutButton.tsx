import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../Button/Button';
import { SignOutDialog } from './SignOutDialog';

/** Signs out after a confirmation. */
export function SignOutButton({ variant = 'text' }: { variant?: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="logout"
        label={t('signOut')}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog isVisible={isDialogVisible} onDismiss={() => setIsDialogVisible(false)} />
    </>
  );
}
