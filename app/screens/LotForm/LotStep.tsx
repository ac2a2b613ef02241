import { MARKETS } from '@ruisetu/domain/catalogues/markets';
import { VARIETIES } from '@ruisetu/domain/catalogues/varieties';
import { isPositive, parsePriceField } from '@ruisetu/domain/forms/fieldText';
import { getLotUnit, type LotFormValues, parseLotQuantity } from '@ruisetu/domain/forms/lotForm';
import { type Product, PRODUCT_CONVENTIONS, PRODUCTS } from '@ruisetu/domain/product';
import {
  formatPluralUnit,
  formatQuantity,
  formatQuantityEquivalents,
  formatUnit,
} from '@ruisetu/domain/text/lots';
import { describePrice } from '@ruisetu/domain/text/prices';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrokerageFields } from '../../components/BrokerageFields';
import { FormChoice, FormNumber, FormPicker } from '../../components/FormFields';
import { Card } from '../../components/ui';
import { useFormValues } from '../../hooks/useFormValues';

export function LotStep({ hasStoredClient }: { hasStoredClient: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LotFormValues>();
  const values = useFormValues(control);
  const { product, quantityUnit, priceUnit } = values;
  const { quantityUnits, priceUnits } = PRODUCT_CONVENTIONS[product];

  const unit = getLotUnit(values);
  const quantity = parseLotQuantity(values);
  const quantityHint = isPositive(quantity)
    ? `${formatQuantity(t, quantity, unit)} ${formatQuantityEquivalents(t, quantity, { product, unit })}`
    : undefined;

  /** A figure that is already typed keeps its unit, because a new unit would change its meaning. */
  function selectDefaultUnits(selectedProduct: Product): void {
    const conventions = PRODUCT_CONVENTIONS[selectedProduct];
    if (values.quantity === '') setValue('quantityUnit', conventions.quantityUnits[0]);
    if (values.askingPrice === '') setValue('priceUnit', conventions.priceUnits[0]);
  }

  return (
    <>
      <Card>
        <FormChoice
          control={control}
          name="product"
          label={t('lot.product')}
          options={PRODUCTS}
          getLabel={(option) => t(`products.${option}`)}
          onChanged={selectDefaultUnits}
        />
        <FormPicker
          control={control}
          name="variety"
          label={t('lot.variety')}
          catalogue={VARIETIES}
          allowsOther
        />
        <FormPicker
          control={control}
          name="market"
          label={t('lot.market')}
          catalogue={MARKETS}
          allowsOther
        />
      </Card>
      <Card>
        <FormChoice
          control={control}
          name="quantityUnit"
          label={t('lotForm.quantityUnit')}
          options={[...new Set([...quantityUnits, quantityUnit])]}
          getLabel={(option) => formatPluralUnit(t, option)}
        />
        <FormNumber
          control={control}
          name="quantity"
          label={t('terms.labels.quantity')}
          suffix={formatPluralUnit(t, quantityUnit)}
          hint={quantityHint}
        />
        <FormChoice
          control={control}
          name="priceUnit"
          label={t('criteria.priceUnit')}
          options={[...new Set([...priceUnits, priceUnit])]}
          getLabel={(option) => formatUnit(t, option)}
        />
        <FormNumber
          control={control}
          name="askingPrice"
          label={t('lot.askingPricePer', { unit: formatUnit(t, priceUnit) })}
          variant="price"
          prefix="₹"
          isHighlighted
          {...describePrice(t, product, parsePriceField(values.askingPrice), priceUnit)}
        />
      </Card>
      <BrokerageFields hasStoredClient={hasStoredClient} />
    </>
  );
}
