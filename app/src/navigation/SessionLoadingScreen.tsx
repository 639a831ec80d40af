import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BrandScreen } from '../components/BrandScreen/BrandScreen';
import { ErrorState } from '../components/ErrorState/ErrorState';
import { SignOutButton } from '../components/SignOutDialog/SignOutButton';
import { colors } from '../global/theme';
import { useConnectivity } from '../services/network/useConnectivity';
import { useUserId } from '../services/session/useSession';
import { useUserDocument } from '../services/session/useUserDocument';

/** Shown while the user document, which selects the routes, is neither cached nor loaded. */
export function SessionLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { isError, refetch } = useUserDocument(useUserId());
  const { isOffline } = useConnectivity();
  return (
    <BrandScreen>
      {isOffline || isError ? (
        <>
          <ErrorState isOffline={isOffline} onRetry={refetch} />
          <SignOutButton variant="outlined" />
        </>
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.onPrimary} />
      )}
    </BrandScreen>
  );
}
