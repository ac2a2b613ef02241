import { formatNumberField, isPositive } from '@ruisetu/domain/forms/fieldText';
import {
  getConversionBaleKg,
  type OfferFormValues,
  parseOfferQuantity,
} from '@ruisetu/domain/forms/offerForm';
import type { Lot } from '@ruisetu/domain/lot';
import { PRODUCT_CONVENTIONS } from '@ruisetu/domain/product';
import {
  convertFromQuantity,
  type EntryUnit,
  resolveOfferQuantity,
} from '@ruisetu/domain/quantity';
import { formatPluralUnit, formatQuantity } from '@ruisetu/domain/text/lots';
import { formatOfferQuantity } from '@ruisetu/domain/text/terms';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumber } from '../../components/FormFields';
import { Pill, Row } from '../../components/ui';
import { useFormValues } from '../../hooks/useFormValues';

export function QuantityField({
  lot,
  standingQuantity,
}: {
  lot: Lot;
  standingQuantity: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<OfferFormValues>();
  const values = useFormValues(control);
  const { countUnit } = PRODUCT_CONVENTIONS[lot.product];
  const isCounting = values.quantityUnit === countUnit;
  const quantity = parseOfferQuantity(values, lot);
  const baleKg = getConversionBaleKg(values);

  const hints = [t('lot.remaining', { quantity: formatQuantity(t, lot.remaining, lot.unit) })];
  if (isPositive(quantity)) {
    hints.unshift(
      formatOfferQuantity(t, { quantity, baleKg: countUnit === 'bale' ? baleKg : null }, lot),
    );
  }

  /** Writes `shownQuantity` in `unit`, as a whole count where that means the same quantity. */
  function showQuantity(shownQuantity: number | null, unit: EntryUnit): void {
    setValue('quantityUnit', unit);
    if (!isPositive(shownQuantity)) return;
    const count = convertFromQuantity(shownQuantity, lot.unit, unit, baleKg);
    const isWhole = resolveOfferQuantity(Math.round(count), unit, lot, baleKg) === shownQuantity;
    setValue('quantity', formatNumberField(isWhole ? Math.round(count) : count), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormNumber
      control={control}
      name="quantity"
      label={t('terms.labels.quantity')}
      suffix={formatPluralUnit(t, values.quantityUnit)}
      isHighlighted={standingQuantity !== undefined && quantity !== standingQuantity}
      hint={hints.join(' · ')}
      trailing={
        <Row>
          <Pill
            role="checkbox"
            label={t(`offer.countIn.${lot.product}`)}
            isSelected={isCounting}
            onPress={() => showQuantity(quantity, isCounting ? lot.unit : countUnit)}
          />
          <Pill
            label={t('common.all')}
            isSelected={quantity === lot.remaining}
            onPress={() => showQuantity(lot.remaining, values.quantityUnit)}
          />
        </Row>
      }
    />
  );
}
