import { zodResolver } from '@hookform/resolvers/zod';
import { formatPriceField, parsePriceField } from '@ruisetu/domain/forms/fieldText';
import { priceFormSchema } from '@ruisetu/domain/forms/lotForm';
import type { Lot } from '@ruisetu/domain/lot';
import { formatUnit } from '@ruisetu/domain/text/lots';
import { describePrice } from '@ruisetu/domain/text/prices';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumber } from '../../components/FormFields';
import { Dialog } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';

export function PriceDialog({ lot, onClose }: { lot: Lot; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const changeLotPrice = useMutation('changeLotPrice');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { askingPrice: formatPriceField(lot.askingPrice) },
  });
  const price = parsePriceField(useWatch({ control, name: 'askingPrice' }));
  const submitForm = handleSubmit(({ askingPrice }) =>
    changeLotPrice({ lotId: lot.id, askingPrice }).then(onClose),
  );

  return (
    <Dialog
      title={t('lot.changePrice')}
      message={t('errors.lotLocked')}
      onClose={onClose}
      action={{ label: t('common.save'), run: submitForm }}
    >
      <FormNumber
        control={control}
        name="askingPrice"
        label={t('lot.askingPricePer', { unit: formatUnit(t, lot.unit) })}
        variant="price"
        prefix="₹"
        isHighlighted
        {...describePrice(t, lot.product, price, lot.unit)}
      />
    </Dialog>
  );
}
