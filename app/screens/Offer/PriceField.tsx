import { formatPriceField, isPositive, parsePriceField } from '@ruisetu/domain/forms/fieldText';
import type { OfferFormValues } from '@ruisetu/domain/forms/offerForm';
import type { Lot } from '@ruisetu/domain/lot';
import { convertToPaise, formatRupees } from '@ruisetu/domain/money';
import { PRODUCT_CONVENTIONS } from '@ruisetu/domain/product';
import { formatConvertedPrice, formatUnit } from '@ruisetu/domain/text/lots';
import { formatPriceDistance, formatPriceWarning } from '@ruisetu/domain/text/prices';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormNumber } from '../../components/FormFields';
import { IconButton } from '../../components/ui';
import { colors, CONTROL_HEIGHT, radii } from '../../theme';

const PRICE_STEP = convertToPaise(100);

export function PriceField({
  lot,
  standingPrice,
}: {
  lot: Lot;
  standingPrice: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<OfferFormValues>();
  const price = parsePriceField(useWatch({ control, name: 'price' }));
  const { quoteUnit } = PRODUCT_CONVENTIONS[lot.product];
  const amount = formatRupees(PRICE_STEP);

  function stepPrice(change: number): void {
    const nextPrice = (isPositive(price) ? price : (standingPrice ?? lot.askingPrice)) + change;
    if (nextPrice > 0)
      setValue('price', formatPriceField(nextPrice), { shouldDirty: true, shouldValidate: true });
  }

  function formatHint(validPrice: number): string {
    const parts = [formatPriceDistance(t, validPrice, lot.askingPrice, 'asking')];
    if (standingPrice !== undefined)
      parts.unshift(formatPriceDistance(t, validPrice, standingPrice, 'theirOffer'));
    if (quoteUnit !== lot.unit)
      parts.push(formatConvertedPrice(t, validPrice, lot.unit, quoteUnit));
    return parts.join(' · ');
  }

  return (
    <FormNumber
      control={control}
      name="price"
      label={t('offer.pricePer', { unit: formatUnit(t, lot.unit) })}
      variant="price"
      prefix="₹"
      isHighlighted
      hint={isPositive(price) ? formatHint(price) : undefined}
      warning={isPositive(price) ? formatPriceWarning(t, lot.product, price, lot.unit) : undefined}
      leading={
        <IconButton
          icon="remove"
          color="primary"
          label={t('offer.lowerPrice', { amount })}
          style={styles.stepper}
          onPress={() => stepPrice(-PRICE_STEP)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          color="primary"
          label={t('offer.raisePrice', { amount })}
          style={styles.stepper}
          onPress={() => stepPrice(PRICE_STEP)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.primary,
  },
});
