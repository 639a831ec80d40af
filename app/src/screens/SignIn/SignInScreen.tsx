import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Logo } from '../../components/Logo/Logo';
import { Reveal } from '../../components/Reveal/Reveal';
import { Screen } from '../../components/Screen/Screen';
import { gradients, spacing } from '../../global/theme';
import { BirthDateStep } from './BirthDateStep';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { useSignInFlow } from './useSignInFlow';

/** Below this window height, the full brand block would push the input under the keyboard. */
const COMPACT_HEIGHT = 720;

const STEP_COMPONENTS = { phone: PhoneStep, code: CodeStep, birthDate: BirthDateStep };

function Brand(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const align = isCompact ? 'left' : 'center';
  return (
    <View style={[styles.brand, isCompact ? styles.compactBrand : styles.fullBrand]}>
      <Logo size={isCompact ? 48 : 72} />
      <View style={styles.brandText}>
        <AppText
          variant={isCompact ? 'headline' : 'display'}
          color="onPrimary"
          align={align}
          allowFontScaling={false}
        >
          {t('common:appName')}
        </AppText>
        <AppText variant={isCompact ? 'label' : 'body'} color="onPrimarySecondary" align={align}>
          {t('tagline')}
        </AppText>
      </View>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const flow = useSignInFlow();
  const Step = STEP_COMPONENTS[flow.step];
  return (
    <LinearGradient colors={gradients.signIn} style={styles.gradient}>
      <Screen hasHeader={false} style={styles.screen}>
        <Brand />
        <Reveal>
          <Step flow={flow} />
        </Reveal>
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { flex: 1 },
  screen: { backgroundColor: 'transparent' },
  brand: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  fullBrand: { paddingTop: 2 * spacing.xl, paddingBottom: spacing.lg },
  compactBrand: { flexDirection: 'row', paddingVertical: spacing.xs },
  brandText: { flexShrink: 1 },
});
