import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { typography } from '../../global/theme';
import { AppText, type AppTextProps } from '../AppText/AppText';
import { useFontScale } from '../AppText/useFontScale';

const SHRINK_FACTOR = 0.9;
const MIN_FONT_SIZE = 10;

export interface FittedTextProps extends Omit<
  AppTextProps,
  'children' | 'numberOfLines' | 'onLayout'
> {
  children: string;
}

/**
 * One line of text that reduces its font size until it no longer wraps. `adjustsFontSizeToFit`
 * is not used, because react-native-web ignores it and truncates the text.
 */
export function FittedText({
  variant = 'body',
  style,
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // Digits are tabular, so amounts of equal length have equal width and share one measurement.
  const layoutKey = `${variant}:${children.length}:${width}:${fontScale}`;
  const [fit, setFit] = useState<{ layoutKey: string; scale: number }>();
  const scale = fit?.layoutKey === layoutKey ? fit.scale : fontScale;
  const fontSize = typography[variant].fontSize * scale;
  const lineHeight = typography[variant].lineHeight * scale;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isWrapped = nativeEvent.layout.height > lineHeight * 1.5;
    if (isWrapped && fontSize * SHRINK_FACTOR >= MIN_FONT_SIZE) {
      setFit({ layoutKey, scale: scale * SHRINK_FACTOR });
    }
  }

  return (
    // The container keeps the initial line height, so that adjacent columns stay aligned. It also
    // absorbs `alignItems: 'stretch'` of a row, which would be mistaken for wrapping.
    <View style={[styles.container, { minHeight: typography[variant].lineHeight * fontScale }]}>
      <AppText
        {...textProps}
        variant={variant}
        allowFontScaling={false}
        onLayout={handleLayout}
        style={[styles.text, style, { fontSize, lineHeight }]}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', justifyContent: 'center' },
  text: { fontVariant: ['tabular-nums'] },
});
