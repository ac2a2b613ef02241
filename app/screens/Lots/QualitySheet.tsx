import type { Lot } from '@ruisetu/domain/lot';
import { QUALITY_KEYS } from '@ruisetu/domain/quality';
import { formatQualitySource } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Text } from '../../components/ui';
import { QualityScale } from './QualityScale';

export function QualitySheet({ lot }: { lot: Lot }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row spread wrap gap="xs" align="baseline">
        <Text variant="heading" role="heading">
          {t('quality.sheet')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatQualitySource(t, lot)}
        </Text>
      </Row>
      {QUALITY_KEYS.map((key) => (
        <QualityScale key={key} lot={lot} qualityKey={key} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('quality.legend')}
      </Text>
    </Card>
  );
}
