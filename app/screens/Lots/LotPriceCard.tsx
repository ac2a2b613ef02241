import type { Lot } from '@ruisetu/domain/lot';
import {
  formatConvertedPrice,
  formatLotTitle,
  formatMarketWithState,
  formatQuantity,
  formatQuantityEquivalents,
} from '@ruisetu/domain/text/lots';
import { formatCommission } from '@ruisetu/domain/text/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Price } from '../../components/Price';
import { TradingIdTag } from '../../components/TradingIdTag';
import { Card, Column, Row, Text } from '../../components/ui';

export function LotPriceCard({ lot }: { lot: Lot }): ReactElement {
  const { t } = useTranslation();
  const commission = formatCommission(t, lot.sellerCommission);
  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <Text variant="title">{formatLotTitle(t, lot)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatMarketWithState(t, lot.market)} · {t('lot.crop', { year: lot.cropYear })}
          </Text>
        </Column>
        <TradingIdTag tradingId={lot.sellerTradingId} />
      </Row>
      <Row spread wrap align="flex-end">
        <Column>
          <Price isLarge price={lot.askingPrice} unit={lot.unit} />
          <Text variant="caption" color="textSecondary">
            {formatConvertedPrice(t, lot.askingPrice, lot.unit, 'quintal')} · {t('lot.gstExtra')}
          </Text>
        </Column>
        <Column>
          <Text variant="strong">
            {t('lot.remaining', { quantity: formatQuantity(t, lot.remaining, lot.unit) })}
          </Text>
          {lot.remaining > 0 && (
            <Text variant="caption" color="textSecondary">
              {formatQuantityEquivalents(t, lot.remaining, lot)}
            </Text>
          )}
        </Column>
      </Row>
      {commission !== null && (
        <Text variant="caption" color="textSecondary">
          {t('terms.labels.sellerCommission')}: {commission}
        </Text>
      )}
    </Card>
  );
}
