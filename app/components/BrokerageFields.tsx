import type { BrokerageFormValues } from '@ruisetu/domain/forms/brokerageForm';
import { SIDES } from '@ruisetu/domain/offer';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../hooks/useProfile';
import { FormCheckbox, FormChoice, FormNumber, FormText } from './FormFields';
import { Card } from './ui';

/** A broker's client and commission, for the lot form and the offer composer. */
export function BrokerageFields({
  hasStoredClient,
}: {
  hasStoredClient: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { firmType } = useProfile();
  const { control } = useFormContext<{ brokerage: BrokerageFormValues }>();
  const isEnabled = useWatch({ control, name: 'brokerage.isEnabled' });
  if (firmType !== 'broker' && !isEnabled) return null;

  return (
    <Card>
      <FormCheckbox control={control} name="brokerage.isEnabled" label={t('brokerage.toggle')} />
      {isEnabled && (
        <>
          <FormText
            control={control}
            name="brokerage.clientName"
            label={t('brokerage.client')}
            placeholder={hasStoredClient ? t('brokerage.sameClient') : undefined}
            hint={t('brokerage.clientHint')}
            autoCapitalize="words"
          />
          <FormNumber
            control={control}
            name="brokerage.pct"
            label={t('brokerage.commission')}
            suffix="%"
          />
          <FormChoice
            control={control}
            name="brokerage.payer"
            label={t('brokerage.payer')}
            options={SIDES}
            getLabel={(side) => t(`sides.${side}`)}
          />
        </>
      )}
    </Card>
  );
}
