import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Text } from '../../components/ui';
import { colors } from '../../theme';

const TIPS = [
  { key: 'length', icon: 'time-outline' },
  { key: 'light', icon: 'sunny-outline' },
  { key: 'anonymity', icon: 'eye-off-outline' },
  { key: 'code', icon: 'document-text-outline' },
] as const;

export function FilmingGuide({ lotCode }: { lotCode: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text variant="heading" role="heading">
        {t('sample.guide.title')}
      </Text>
      {TIPS.map(({ key, icon }) => (
        <Row key={key} align="flex-start">
          <Icon name={icon} color={colors.primary} />
          <Text>{t(`sample.guide.${key}`, { code: lotCode })}</Text>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('sample.guide.privacy')}
      </Text>
    </Card>
  );
}
