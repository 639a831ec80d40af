import { LANGUAGES, type Language } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { ChipGroup } from '../../components/Chip/ChipGroup';
import { Divider } from '../../components/Divider/Divider';
import { Notice } from '../../components/Notice/Notice';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import { LOCK_TIMEOUT_MINUTES } from '../../services/appLock/useAppLock';
import { useDeviceAuthentication } from '../../services/appLock/useDeviceAuthentication';
import { updatePreferences, usePreferences } from '../../services/preferences/usePreferences';
import { SettingRow } from './SettingRow';
import { SwitchRow } from './SwitchRow';

/** Each name is in its own language, so that a user can leave a language that they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = { ru: 'Русский', en: 'English' };

export function SettingsCard(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'settings' });
  const currentLanguage = useFormatters().language;
  const { areAmountsHidden, isAppLockEnabled } = usePreferences();
  // Authenticating before enabling the lock proves that the user will be able to open it.
  const lockChange = useDeviceAuthentication(() =>
    updatePreferences({ isAppLockEnabled: !isAppLockEnabled }),
  );

  return (
    <SectionCard title={t('title')}>
      <SettingRow icon="translate" label={t('language')}>
        <ChipGroup label={t('language')}>
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => updatePreferences({ language })}
            />
          ))}
        </ChipGroup>
      </SettingRow>
      <Divider />
      <SwitchRow
        icon="eye-off-outline"
        label={t('hideAmounts')}
        hint={t('hideAmountsHint')}
        isChecked={areAmountsHidden}
        onToggle={() => updatePreferences({ areAmountsHidden: !areAmountsHidden })}
      />
      <Divider />
      <SwitchRow
        icon="fingerprint"
        label={t('appLock')}
        hint={t('appLockHint', { minutes: String(LOCK_TIMEOUT_MINUTES) })}
        isChecked={isAppLockEnabled}
        isDisabled={lockChange.isPending}
        onToggle={lockChange.mutate}
      />
      {lockChange.data === 'unavailable' && (
        <Notice tone="danger" message={t('appLockUnavailable')} />
      )}
    </SectionCard>
  );
}
