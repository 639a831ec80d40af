import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RestrictionNotice } from '../../components/AccountNotices/RestrictionNotice';
import { QueryState } from '../../components/QueryState/QueryState';
import { Screen } from '../../components/Screen/Screen';
import { spacing } from '../../global/theme';
import { useAccount } from '../../services/account/useAccount';
import { PersonalLimitForm } from './PersonalLimitForm';

export function PersonalLimitScreen(): ReactElement {
  return (
    <QueryState query={useAccount()} fallbackStyle={styles.fallback}>
      {(account) =>
        account.employment.status === 'ended' ? (
          <Screen>
            <RestrictionNotice account={account} />
          </Screen>
        ) : (
          <PersonalLimitForm account={account} />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ fallback: { padding: spacing.lg } });
