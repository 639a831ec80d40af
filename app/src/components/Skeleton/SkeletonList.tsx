import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../global/theme';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
  /** Defaults to the height of a `ListCard`. */
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 4, rowHeight = 68 }: SkeletonListProps): ReactElement {
  return (
    <View style={{ gap: spacing.md }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </View>
  );
}
