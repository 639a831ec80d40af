import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_VIEW_BOX } from './logoPaths';

/** For a navy background. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        {LOGO_PATHS.map((path) => (
          <Path key={path.d} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </View>
  );
}
