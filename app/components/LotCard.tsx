import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import { HEADLINE_QUALITY_KEYS } from '@ruisetu/domain/quality';
import { formatAge } from '@ruisetu/domain/text/dates';
import { formatMarket, formatQuantity, formatVariety } from '@ruisetu/domain/text/lots';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Poster } from './Poster';
import { Price } from './Price';
import { QualityFigures } from './QualityFigures';
import { SampleChip, StateChip } from './StatusChips';
import { TradingIdTag } from './TradingIdTag';
import { Card, Column, Divider, Row, Text, Touchable } from './ui';

interface LotCardProps {
  lot: Lot;
  now: number;
  /** Shows the lot's status in place of the seller's trading ID. */
  isOwnerView?: boolean;
}

export const LotCard = memo(function LotCard({
  lot,
  now,
  isOwnerView,
}: LotCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const facts = [
    t(`products.${lot.product}`),
    formatMarket(t, lot.market),
    formatAge(t, lot.openedAt ?? lot.createdAt, now),
  ];

  return (
    <Touchable testID="lot-card" onPress={() => navigate('LotDetail', { lotId: lot.id })}>
      <Card gap="sm" style={styles.card}>
        <Row gap="gutter" align="flex-start">
          <Poster sample={lot} width={72} height={72} />
          <Column fill style={styles.summary}>
            <Row spread wrap gap="xs">
              <Text variant="heading" numberOfLines={2}>
                {formatVariety(t, lot.variety)}
              </Text>
              <SampleChip status={lot.sampleStatus} isOwner={isOwnerView} />
            </Row>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {facts.join(' · ')}
            </Text>
            <Row spread wrap gap="xs" align="baseline">
              <Price price={lot.askingPrice} unit={lot.unit} />
              <Text variant="label">
                {formatQuantity(t, lot.remaining || lot.quantity, lot.unit)}
              </Text>
            </Row>
          </Column>
        </Row>
        <Divider />
        <QualityFigures values={lot} keys={HEADLINE_QUALITY_KEYS[lot.product]}>
          {isOwnerView ? (
            <StateChip status={lot.status} />
          ) : (
            <TradingIdTag tradingId={lot.sellerTradingId} />
          )}
        </QualityFigures>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.gutter },
  summary: { gap: 2 },
});
