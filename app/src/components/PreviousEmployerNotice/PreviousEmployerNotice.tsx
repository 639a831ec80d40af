import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Account } from '../../services/account/useAccount';
import { useSession } from '../../services/session/useSession';
import { Notice } from '../Notice/Notice';

interface PreviousEmployerNoticeProps {
  account: Account;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for the current employment of the user. */
export function PreviousEmployerNotice({
  account,
  style,
}: PreviousEmployerNoticeProps): ReactElement | null {
  const { t } = useTranslation('profile');
  if (useSession().employmentId === account.employmentId) return null;
  return (
    <Notice
      icon="domain"
      title={t('previousEmployers.notice')}
      message={account.employer.name}
      style={style}
      testID="previous-employer-notice"
    />
  );
}
