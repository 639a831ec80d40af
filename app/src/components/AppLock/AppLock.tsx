import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLock } from '../../services/appLock/useAppLock';
import { BrandScreen } from '../BrandScreen/BrandScreen';
import { LockScreen } from './LockScreen';

/** While locked, `children` stay mounted, which keeps the open screen and any typed text. */
export function AppLock({ children }: PropsWithChildren): ReactElement {
  const { isLocked, isInBackground, unlockApp } = useAppLock();
  return (
    <>
      <View aria-hidden={isLocked} style={isLocked ? styles.hiddenContent : styles.content}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
      {!isLocked && isInBackground && (
        <View style={StyleSheet.absoluteFill}>
          <BrandScreen testID="app-switcher-cover" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { display: 'none' },
});
