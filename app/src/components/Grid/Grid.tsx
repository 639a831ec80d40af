import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme';
import { useFontScale } from '../AppText/useFontScale';

interface GridProps {
  /** The count at the default text size. Large text reduces it. */
  columnCount?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal-width columns. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount = 2, gap = spacing.md, children }: GridProps): ReactElement {
  const fontScale = useFontScale();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  const cells = Children.toArray(children);
  const rows = Array.from({ length: Math.ceil(cells.length / scaledColumnCount) }, (_, rowIndex) =>
    cells.slice(rowIndex * scaledColumnCount, (rowIndex + 1) * scaledColumnCount),
  );
  return (
    <View style={{ gap }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
