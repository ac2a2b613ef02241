import type { LotDetails } from '@ruisetu/domain/lot';
import { formatRupees } from '@ruisetu/domain/money';
import type { Offer } from '@ruisetu/domain/offer';
import { PRODUCT_CONVENTIONS } from '@ruisetu/domain/product';
import { formatConvertedPrice, formatValue } from '@ruisetu/domain/text/lots';
import { listTermRows, type TermRow } from '@ruisetu/domain/text/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Price } from './Price';
import { Column, DetailRow, Divider, PreviousValue, Row, StatusChip, Text } from './ui';

interface OfferTermsViewProps {
  lot: LotDetails;
  offer: Pick<Offer, 'terms' | 'previousTerms' | 'note'>;
  /** Replaces the rows between the price and the value. */
  rows?: TermRow[];
}

/** An offer's full terms and value. Each term that changed shows its old value beside the new. */
export function OfferTermsView({ lot, offer, rows }: OfferTermsViewProps): ReactElement {
  const { t } = useTranslation();
  const { terms, previousTerms, note } = offer;
  const { quoteUnit } = PRODUCT_CONVENTIONS[lot.product];
  const previousPrice = previousTerms?.price ?? terms.price;
  const priceChange = terms.price - previousPrice;

  return (
    <Column gap="xs">
      <Row wrap gap="xs" style={styles.inset}>
        <Price isLarge price={terms.price} unit={lot.unit} />
        {priceChange !== 0 && (
          <Row gap="xs">
            <StatusChip
              tone="warning"
              icon={priceChange > 0 ? 'arrow-up' : 'arrow-down'}
              label={formatRupees(Math.abs(priceChange))}
            />
            <PreviousValue value={formatRupees(previousPrice)} />
          </Row>
        )}
        {quoteUnit !== lot.unit && (
          <Text variant="caption" color="textSecondary">
            {formatConvertedPrice(t, terms.price, lot.unit, quoteUnit)}
          </Text>
        )}
      </Row>
      <Column>
        {(rows ?? listTermRows(t, lot, terms, previousTerms)).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Column>
      {note !== '' && (
        <Text isUserText style={styles.inset}>
          {note}
        </Text>
      )}
      <Divider />
      <DetailRow label={t('terms.labels.value')} value={formatValue(terms.price, terms.quantity)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
