import { MARKETS } from '@ruisetu/domain/catalogues/markets';
import { VARIETIES } from '@ruisetu/domain/catalogues/varieties';
import type { CriteriaFormValues } from '@ruisetu/domain/forms/criteriaForm';
import { type Product, PRODUCT_CONVENTIONS, PRODUCTS } from '@ruisetu/domain/product';
import { QUALITY_PARAMETERS } from '@ruisetu/domain/quality';
import { PRICE_UNITS } from '@ruisetu/domain/quantity';
import type { CriteriaInput } from '@ruisetu/domain/schemas/criteria';
import { formatUnit } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormNumber, FormPicker } from './FormFields';
import { Card, Row } from './ui';

interface CriteriaFieldsProps {
  form: UseFormReturn<CriteriaFormValues, unknown, CriteriaInput>;
  hasMinPrice?: boolean;
}

/** The fields that the board's filters and a saved match share. */
export function CriteriaFields({ form, hasMinPrice }: CriteriaFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  function selectQuoteUnit(product: Product | null): void {
    const hasPrice = form.getValues(['minPrice', 'maxPrice']).some((text) => text !== '');
    if (product && !hasPrice) form.setValue('priceUnit', PRODUCT_CONVENTIONS[product].quoteUnit);
  }

  return (
    <>
      <Card>
        <FormChoice
          control={control}
          name="product"
          label={t('lot.product')}
          options={[null, ...PRODUCTS]}
          getLabel={(product) => (product ? t(`products.${product}`) : t('common.any'))}
          onChanged={selectQuoteUnit}
        />
        <FormPicker
          control={control}
          name="variety"
          label={t('lot.variety')}
          catalogue={VARIETIES}
          allowsAny
          allowsOther
        />
        <FormPicker
          control={control}
          name="market"
          label={t('lot.market')}
          catalogue={MARKETS}
          allowsAny
          allowsOther
        />
      </Card>
      <Card>
        <FormChoice
          control={control}
          name="priceUnit"
          label={t('criteria.priceUnit')}
          options={PRICE_UNITS}
          getLabel={(unit) => formatUnit(t, unit)}
        />
        <Row wrap align="flex-start">
          {hasMinPrice && (
            <FormNumber
              fill
              control={control}
              name="minPrice"
              label={t('criteria.minPrice')}
              prefix="₹"
            />
          )}
          <FormNumber
            fill
            control={control}
            name="maxPrice"
            label={t('criteria.maxPrice')}
            prefix="₹"
          />
        </Row>
        <FormNumber
          control={control}
          name="maxMoisture"
          label={t('criteria.maxMoisture')}
          suffix="%"
          errorValues={{ ...QUALITY_PARAMETERS.moisturePct.accepted }}
        />
      </Card>
    </>
  );
}
