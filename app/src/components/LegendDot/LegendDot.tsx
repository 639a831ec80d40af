import type { ReactElement } from 'react';
import { View } from 'react-native';

const SIZE = 10;

export function LegendDot({ color }: { color: string }): ReactElement {
  return (
    <View style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2, backgroundColor: color }} />
  );
}
