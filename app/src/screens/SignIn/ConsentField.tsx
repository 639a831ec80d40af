import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Dialog } from '../../components/Dialog/Dialog';
import { FieldMessage } from '../../components/FormField/FieldMessage';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { colors, sizes, spacing } from '../../global/theme';

const CONSENT_SECTIONS = ['data', 'purpose', 'recipients', 'revocation'] as const;
const CHECKBOX_SIZE = 26;

interface ConsentFieldProps {
  isChecked: boolean;
  isInvalid: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentField({ isChecked, isInvalid, onChange }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isTextVisible, setIsTextVisible] = useState(false);

  function acceptConsent(): void {
    onChange(true);
    setIsTextVisible(false);
  }

  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('consent.label')}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={CHECKBOX_SIZE}
          color={isInvalid ? colors.danger : colors.primary}
        />
        <AppText variant="label" style={styles.label}>
          {t('consent.label')}
        </AppText>
      </Touchable>
      <View style={styles.details}>
        <FieldMessage error={isInvalid ? t('consent.required') : undefined} />
        <Touchable onPress={() => setIsTextVisible(true)} style={styles.link}>
          <AppText variant="labelStrong" color="primary" style={styles.linkText}>
            {t('consent.open')}
          </AppText>
        </Touchable>
      </View>
      <Dialog
        isVisible={isTextVisible}
        title={t('consent.title')}
        action={{ label: t('consent.accept'), onPress: acceptConsent }}
        dismissLabel={t('common:close')}
        onDismiss={() => setIsTextVisible(false)}
      >
        {CONSENT_SECTIONS.map((section) => (
          <View key={section} style={styles.section}>
            <AppText variant="bodyStrong" color="primary">
              {t(`consent.${section}Title`)}
            </AppText>
            <AppText variant="label">{t(`consent.${section}`)}</AppText>
          </View>
        ))}
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty part of the touch target of the link.
  field: { marginBottom: -spacing.sm },
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
  details: { paddingLeft: CHECKBOX_SIZE + spacing.md },
  link: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', paddingTop: spacing.xs },
  linkText: { textDecorationLine: 'underline' },
  section: { gap: spacing.xs },
});
