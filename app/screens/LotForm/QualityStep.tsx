import type { LotFormValues } from '@ruisetu/domain/forms/lotForm';
import { getCropYear } from '@ruisetu/domain/lot';
import { listQualityKeys, QUALITY_PARAMETERS, QUALITY_SOURCES } from '@ruisetu/domain/quality';
import { getIndiaDate } from '@ruisetu/domain/time';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoice, FormDate, FormNumber } from '../../components/FormFields';
import { Banner, Card, Row } from '../../components/ui';
import { useNow } from '../../hooks/useNow';

const CROP_AGES_IN_YEARS = [0, 1, 2];

export function QualityStep({ isVerified }: { isVerified: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { control } = useFormContext<LotFormValues>();
  const [product, qualitySource] = useWatch({ control, name: ['product', 'qualitySource'] });
  const keys = listQualityKeys(product);
  const requiredKeys = keys.filter((key) => QUALITY_PARAMETERS[key].isRequired);
  const optionalKeys = keys.filter((key) => !QUALITY_PARAMETERS[key].isRequired);

  return (
    <>
      {isVerified && <Banner tone="warning" message={t('lotForm.reverificationNotice')} />}
      <Card>
        <Row wrap gap="gutter" align="flex-start">
          {[...requiredKeys, ...optionalKeys].map((key) => {
            const { accepted, usual, unit, isRequired } = QUALITY_PARAMETERS[key];
            const usualRange = usual[product];
            return (
              <FormNumber
                key={key}
                fill
                control={control}
                name={key}
                label={t(`quality.names.${key}`)}
                placeholder={isRequired ? undefined : t('common.optional')}
                suffix={unit ? t(`units.${unit}`) : undefined}
                hint={usualRange && t('quality.usualRange', { ...usualRange })}
                errorValues={{ ...accepted }}
              />
            );
          })}
        </Row>
      </Card>
      <Card>
        <FormChoice
          control={control}
          name="cropYear"
          label={t('lot.cropYear')}
          options={CROP_AGES_IN_YEARS.map((age) => getCropYear(now, age))}
          getLabel={String}
        />
        <FormChoice
          control={control}
          name="qualitySource"
          label={t('quality.source')}
          options={QUALITY_SOURCES}
          getLabel={(source) => t(`quality.sources.${source}`)}
        />
        {qualitySource === 'lab' && (
          <FormDate
            control={control}
            name="labTestDate"
            label={t('quality.labTestDate')}
            maxDate={getIndiaDate(now)}
          />
        )}
      </Card>
    </>
  );
}
