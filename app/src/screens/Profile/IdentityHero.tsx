import { formatPhone, type EmploymentStatus } from '@poluchka/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Hero } from '../../components/Hero/Hero';
import { StatusBadge } from '../../components/StatusBadge/StatusBadge';
import { spacing } from '../../global/theme';
import { useSession } from '../../services/session/useSession';

interface IdentityHeroProps {
  status: EmploymentStatus | undefined;
  overlap: ReactNode;
}

export function IdentityHero({ status, overlap }: IdentityHeroProps): ReactElement {
  const { t } = useTranslation('profile');
  const { user } = useSession();
  return (
    <Hero overlap={overlap}>
      <View style={styles.identity}>
        <Avatar name={user?.full_name} />
        <View style={styles.text}>
          <AppText variant="title" color="onPrimary" style={styles.name}>
            {user?.full_name ?? formatPhone(user?.phone ?? '')}
          </AppText>
          {(status === 'suspended' || status === 'ended') && (
            <StatusBadge
              label={t(`status.${status}`)}
              tone={status === 'ended' ? 'info' : 'warning'}
            />
          )}
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  name: { alignSelf: 'stretch' },
});
