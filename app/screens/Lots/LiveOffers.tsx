import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import { formatQuantity } from '@ruisetu/domain/text/lots';
import { formatDelivery, formatPayment } from '@ruisetu/domain/text/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Price } from '../../components/Price';
import { NegotiationChip } from '../../components/StatusChips';
import { Card, Column, Divider, Row, Text, Touchable } from '../../components/ui';
import { useActiveNegotiations } from '../../hooks/useActiveNegotiations';
import { useNow } from '../../hooks/useNow';

/** The standing offers on the seller's own lot, best price first. */
export function LiveOffers({ lot }: { lot: Lot }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const now = useNow();
  const negotiations = useActiveNegotiations()
    .filter(({ lotId }) => lotId === lot.id)
    .sort((left, right) => right.offer.terms.price - left.offer.terms.price);
  if (negotiations.length === 0) return null;

  return (
    <Card gap="sm">
      <Text variant="heading" role="heading">
        {t('lot.liveOffers')} ({negotiations.length})
      </Text>
      {negotiations.map((negotiation) => {
        const { terms, side } = negotiation.offer;
        const tradingId = negotiation.tradingIds.buyer;
        const facts = [
          formatQuantity(t, terms.quantity, lot.unit),
          formatDelivery(t, terms, lot),
          formatPayment(t, terms.paymentDays),
        ];
        return (
          <Touchable
            key={negotiation.id}
            testID="live-offer"
            onPress={() => navigate('Thread', { negotiationId: negotiation.id })}
          >
            <Column gap="xs">
              <Divider />
              <Row spread wrap>
                <Price price={terms.price} unit={lot.unit} />
                <NegotiationChip negotiation={negotiation} now={now} />
              </Row>
              <Text>{facts.join(' · ')}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`lot.offerBy.${side}`, { tradingId })}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Card>
  );
}
