import { useNavigation } from '@react-navigation/native';
import {
  getCounterpartyTradingId,
  getSide,
  hasUnreadEntries,
  type Negotiation,
} from '@ruisetu/domain/negotiation';
import { formatAge } from '@ruisetu/domain/text/dates';
import {
  formatLotHeading,
  formatPrice,
  formatQuantity,
  formatValue,
} from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NegotiationChip } from '../../components/StatusChips';
import { TradingIdTag } from '../../components/TradingIdTag';
import { Card, Column, Divider, Row, Text, Touchable } from '../../components/ui';
import { UnreadDot } from '../../components/UnreadDot';
import { useProfile } from '../../hooks/useProfile';

export function NegotiationCard({
  negotiation,
  now,
}: {
  negotiation: Negotiation;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const userId = useProfile().id;
  const { lot, deal, updatedAt } = negotiation;
  const { price, quantity } = negotiation.offer.terms;

  return (
    <Touchable
      testID="negotiation-card"
      onPress={() => navigate('Thread', { negotiationId: negotiation.id })}
    >
      <Card gap="sm">
        <Row>
          <TradingIdTag tradingId={getCounterpartyTradingId(negotiation, userId)} />
          <Column fill>
            {hasUnreadEntries(negotiation, getSide(negotiation, userId)) && <UnreadDot />}
          </Column>
          <NegotiationChip negotiation={negotiation} now={now} />
        </Row>
        <Column>
          <Text variant="heading" numberOfLines={2}>
            {formatLotHeading(t, lot)}
          </Text>
          <Text>
            {formatPrice(t, price, lot.unit)} × {formatQuantity(t, quantity, lot.unit)}
          </Text>
        </Column>
        <Divider />
        <Row spread wrap align="baseline">
          <Text variant="caption" color="textSecondary">
            {deal?.code ?? lot.code} · {formatAge(t, updatedAt, now)}
          </Text>
          <Text variant="price" color="primaryDark">
            {formatValue(price, quantity)}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}
