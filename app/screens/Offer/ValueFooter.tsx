import { isPositive, parsePriceField } from '@ruisetu/domain/forms/fieldText';
import { type OfferFormValues, parseOfferQuantity } from '@ruisetu/domain/forms/offerForm';
import type { Lot } from '@ruisetu/domain/lot';
import { formatValue } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormErrorHint } from '../../components/FormFields';
import { Banner, Button, Column, Row, ScreenFooter, Text } from '../../components/ui';
import { useFormValues } from '../../hooks/useFormValues';
import { useIsOnline } from '../../stores/networkStore';

export function ValueFooter({
  lot,
  onReview,
}: {
  lot: Lot;
  onReview: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control } = useFormContext<OfferFormValues>();
  const values = useFormValues(control);
  const price = parsePriceField(values.price);
  const quantity = parseOfferQuantity(values, lot);
  const isOpen = lot.status === 'open';
  return (
    <ScreenFooter>
      <FormErrorHint control={control} />
      {!isOpen && <Banner tone="danger" message={t('errors.lotNotOpen')} />}
      <Row wrap>
        <Column style={styles.value}>
          <Text variant="caption" color="textSecondary">
            {t('offer.approximateValue')}
          </Text>
          <Text variant="price" numberOfLines={1}>
            {isPositive(price) && isPositive(quantity) ? formatValue(price, quantity) : '–'}
          </Text>
        </Column>
        <Button
          fill
          label={t('offer.reviewAndSend')}
          disabled={!isOnline || !isOpen}
          onPress={onReview}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, maxWidth: '100%' },
});
