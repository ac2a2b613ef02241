import { useNavigation } from '@react-navigation/native';
import { findLotActionError, type Lot } from '@ruisetu/domain/lot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { getDependencies } from '../../services/dependencies';

/** Tells the seller why an open lot is not verified, and what to do about it. */
export function OwnSampleStatus({ lot }: { lot: Lot }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isRejected = lot.sampleStatus === 'rejected';
  const { data: rejection } = useLiveDocument('rejectedSamples', isRejected ? lot.id : null);
  if (lot.status !== 'open' || lot.sampleStatus === 'verified' || !getDependencies().mediaStore)
    return null;

  return (
    <Banner
      tone={isRejected ? 'danger' : 'warning'}
      message={t(`sample.ownerStatus.${lot.sampleStatus}`)}
    >
      {rejection && (
        <Text variant="strong">{t(`sample.rejectionReasons.${rejection.reason}`)}</Text>
      )}
      {rejection && rejection.note !== '' && <Text isUserText>{rejection.note}</Text>}
      {findLotActionError(lot, 'setSample') === null && (
        <Button
          variant="outline"
          icon="videocam-outline"
          label={t(lot.sampleStatus === 'none' ? 'sample.add' : 'sample.replace')}
          onPress={() => navigate('LotForm', { lotId: lot.id, isSampleOnly: true })}
        />
      )}
    </Banner>
  );
}
