import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../global/theme';

/** Returns the factor by which the text size setting of the device scales `AppText`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
