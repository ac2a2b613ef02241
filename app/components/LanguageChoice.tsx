import { LANGUAGE_NAMES, LANGUAGES } from '@ruisetu/domain/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseLanguage } from '../services/language';
import { useSessionStore } from '../stores/sessionStore';
import { ChoiceChips } from './ui';

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const language = useSessionStore((state) => state.language);
  return (
    <ChoiceChips
      label={t('settings.language')}
      options={LANGUAGES}
      getLabel={(option) => LANGUAGE_NAMES[option]}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
