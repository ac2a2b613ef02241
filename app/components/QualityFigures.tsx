import type { QualityKey, QualityValues } from '@ruisetu/domain/quality';
import { formatQualityValue } from '@ruisetu/domain/text/lots';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from './ui';

interface QualityFiguresProps {
  values: QualityValues;
  keys: QualityKey[];
  /** Shown after the figures. */
  children?: ReactNode;
}

export function QualityFigures({ values, keys, children }: QualityFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row spread wrap gap={children ? 'sm' : 'gutter'}>
      {keys.map((key) => (
        <Column key={key}>
          <Text variant="caption" color="textSecondary">
            {t(`quality.shortNames.${key}`)}
          </Text>
          <Text variant="strong">{formatQualityValue(t, key, values[key])}</Text>
        </Column>
      ))}
      {children}
    </Row>
  );
}
