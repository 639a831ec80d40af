import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../global/theme';

/** `isOnTint` selects a darker line that is visible on a tinted card. */
export function Divider({ isOnTint = false }: { isOnTint?: boolean }): ReactElement {
  const backgroundColor = isOnTint ? tones.info.border : colors.divider;
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor }} />;
}
