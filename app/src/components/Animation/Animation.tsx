import LottieView, { type AnimationObject } from 'lottie-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import failureSource from '../../../assets/animations/failure.json';
import pendingSource from '../../../assets/animations/pending.json';
import successSource from '../../../assets/animations/success.json';
import warningSource from '../../../assets/animations/warning.json';
import { tones, type Tone } from '../../global/theme';
import { Icon, type IconName } from '../Icon/Icon';

export type AnimationName = 'success' | 'failure' | 'pending' | 'warning';

const ANIMATIONS: Record<AnimationName, { source: AnimationObject; icon: IconName; tone: Tone }> = {
  success: { source: successSource, icon: 'check-circle', tone: 'success' },
  failure: { source: failureSource, icon: 'close-circle', tone: 'danger' },
  pending: { source: pendingSource, icon: 'clock', tone: 'processing' },
  warning: { source: warningSource, icon: 'alert-circle', tone: 'warning' },
};

const SIZE = 88;

/** A decorative status animation. Under reduced motion it is a static icon. */
export function Animation({ name }: { name: AnimationName }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { source, icon, tone } = ANIMATIONS[name];
  const dimensions = { width: SIZE, height: SIZE };
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        dimensions,
        { borderRadius: SIZE / 2, backgroundColor: tones[tone].tint },
      ]}
    >
      {isMotionReduced ? (
        <Icon name={icon} size={Math.round(SIZE * 0.8)} color={tones[tone].border} />
      ) : (
        <LottieView
          key={name}
          source={source}
          autoPlay
          loop={name === 'pending'}
          style={dimensions}
          webStyle={dimensions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
