import { formatRupees } from '@ruisetu/domain/money';
import type { PriceUnit } from '@ruisetu/domain/quantity';
import { formatUnit } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from './ui';

interface PriceProps {
  price: number;
  unit: PriceUnit;
  isLarge?: boolean;
}

export function Price({ price, unit, isLarge }: PriceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="baseline">
      <Text variant={isLarge ? 'priceLarge' : 'price'} color="primaryDark">
        {formatRupees(price)}
      </Text>
      <Text variant="caption" color="textSecondary">
        /{formatUnit(t, unit)}
      </Text>
    </Row>
  );
}
