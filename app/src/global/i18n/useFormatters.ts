import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '.';
import { createFormatters, type Formatters } from './formatters';
import { HiddenAmountsContext } from './HiddenAmountsContext';

export function useFormatters(): Formatters {
  const language = useTranslation('common', { i18n }).i18n.language === 'en' ? 'en' : 'ru';
  const areAmountsHidden = useContext(HiddenAmountsContext);
  return useMemo(() => createFormatters(language, areAmountsHidden), [language, areAmountsHidden]);
}
