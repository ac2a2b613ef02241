import { LANGUAGE_NAMES, LANGUAGES } from '@ruisetu/domain/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../components/ui';
import { chooseLanguage } from '../../services/language';
import { AuthLayout } from './AuthLayout';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout>
      {LANGUAGES.map((language) => (
        <LinkCard
          key={language}
          icon="language-outline"
          title={LANGUAGE_NAMES[language]}
          description={t('common.continueInLanguage', { lng: language })}
          onPress={() => void chooseLanguage(language)}
        />
      ))}
    </AuthLayout>
  );
}
