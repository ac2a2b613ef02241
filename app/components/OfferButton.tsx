import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveNegotiations } from '../hooks/useActiveNegotiations';
import { useIsOnline } from '../stores/networkStore';
import { Button } from './ui';

/** Starts an offer on `lot`, or opens the buyer's active negotiation on it. */
export function OfferButton({ lot, label }: { lot: Lot; label: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const negotiationId = useActiveNegotiations().find(({ lotId }) => lotId === lot.id)?.id;

  if (negotiationId !== undefined) {
    return (
      <Button
        fill
        label={t('offer.openThread')}
        onPress={() => navigate('Thread', { negotiationId })}
      />
    );
  }
  return (
    <Button
      fill
      label={label}
      disabled={!isOnline || lot.status !== 'open'}
      onPress={() => navigate('OfferComposer', { seenLot: lot })}
    />
  );
}
