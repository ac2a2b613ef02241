import { MARKETS } from '@ruisetu/domain/catalogues/markets';
import type { OfferFormValues } from '@ruisetu/domain/forms/offerForm';
import { LIMITS } from '@ruisetu/domain/limits';
import type { Lot } from '@ruisetu/domain/lot';
import { DELIVERY_TERMS, PACKAGINGS } from '@ruisetu/domain/offer';
import { formatMarket } from '@ruisetu/domain/text/lots';
import { addDays, getIndiaDate } from '@ruisetu/domain/time';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormChoice,
  FormDate,
  FormNumber,
  FormPicker,
  FormText,
} from '../../components/FormFields';
import { Card, Row } from '../../components/ui';
import { useNow } from '../../hooks/useNow';

/** In a counter-offer, a field that differs from the standing terms turns gold. */
export function DeliveryFields({ lot, isCounter }: { lot: Lot; isCounter: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = getIndiaDate(useNow());
  const { control } = useFormContext<OfferFormValues>();
  const { dirtyFields } = useFormState({ control });
  const [deliveryTerms, packaging] = useWatch({ control, name: ['deliveryTerms', 'packaging'] });
  const changedFields = isCounter ? dirtyFields : {};
  const dateRange = { minDate: today, maxDate: addDays(today, LIMITS.maxDeliveryDays) };

  return (
    <Card>
      <FormChoice
        control={control}
        name="deliveryTerms"
        label={t('terms.labels.delivery')}
        options={DELIVERY_TERMS}
        getLabel={(option) => t(`terms.deliveryTerms.${option}`)}
        hint={t(`terms.freightHints.${deliveryTerms}`, { market: formatMarket(t, lot.market) })}
      />
      {deliveryTerms !== 'ex_gin' && (
        <FormPicker
          control={control}
          name="destination"
          label={t('offer.destination')}
          catalogue={MARKETS}
          allowsOther
          isHighlighted={changedFields.destination}
        />
      )}
      <Row wrap align="flex-start">
        <FormDate
          fill
          control={control}
          name="deliveryFrom"
          label={t('offer.from')}
          isHighlighted={changedFields.deliveryFrom}
          {...dateRange}
        />
        <FormDate
          fill
          control={control}
          name="deliveryTo"
          label={t('offer.to')}
          isHighlighted={changedFields.deliveryTo}
          {...dateRange}
        />
      </Row>
      {lot.product === 'kapas' && (
        <FormChoice
          control={control}
          name="packaging"
          label={t('terms.labels.packaging')}
          options={PACKAGINGS}
          getLabel={(option) => t(`terms.packagings.${option}`)}
        />
      )}
      <Row wrap align="flex-start">
        {packaging === 'bales' && (
          <FormNumber
            fill
            control={control}
            name="baleKg"
            label={t('offer.baleKg')}
            suffix={t('units.kg')}
            isHighlighted={changedFields.baleKg}
          />
        )}
        <FormNumber
          fill
          control={control}
          name="paymentDays"
          label={t('offer.paymentDays')}
          suffix={t('units.days')}
          inputMode="numeric"
          isHighlighted={changedFields.paymentDays}
        />
      </Row>
      <FormText
        control={control}
        name="note"
        label={t('offer.note')}
        placeholder={t('common.optional')}
        multiline
      />
    </Card>
  );
}
