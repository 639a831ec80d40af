import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { typography } from '../../global/theme';

const CHARACTER_WIDTH = 11;

/** Centers labels below equal-width columns, omitting as many as needed to prevent overlap. */
export function HorizontalAxis({ labels }: { labels: string[] }): ReactElement {
  const [axisWidth, setAxisWidth] = useState(0);
  const columnWidth = axisWidth / labels.length;
  const width = CHARACTER_WIDTH * Math.max(...labels.map((label) => label.length));
  const labelInterval = Math.ceil(width / columnWidth);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}
      style={styles.axis}
    >
      {axisWidth > 0 &&
        labels.map(
          (label, index) =>
            (labels.length - 1 - index) % labelInterval === 0 && (
              <AppText
                key={index}
                variant="caption"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={[styles.label, { width, left: (index + 0.5) * columnWidth - width / 2 }]}
              >
                {label}
              </AppText>
            ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight },
  label: { position: 'absolute' },
});
