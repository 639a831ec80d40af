import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, radii } from './theme';

// Paper's Babel plugin has no mapping for the name `MD3LightTheme`, which imports every component.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radii.control,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.primaryTint,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
