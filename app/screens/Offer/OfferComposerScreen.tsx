import { getCounterpartyTradingId } from '@ruisetu/domain/negotiation';
import { formatLotTitle } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFallback } from '../../components/DocumentFallback';
import { Header, Screen } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';
import { OfferForm } from './OfferForm';

export function OfferComposerScreen({
  navigation,
  route: { params },
}: ScreenProps<'OfferComposer'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const lotDocument = useLiveDocument('lots', params.seenLot.id);
  const negotiationDocument = useLiveDocument('negotiations', params.negotiationId ?? null);
  const lot = lotDocument.data;
  const negotiation = negotiationDocument.data;
  const title = t(params.negotiationId ? 'offer.counterTitle' : 'offer.make');

  if (!lot || negotiation === undefined) {
    return (
      <DocumentFallback
        title={title}
        document={lot ? negotiationDocument : lotDocument}
        missingMessage={t('errors.lotNotFound')}
      />
    );
  }

  const tradingId = negotiation
    ? getCounterpartyTradingId(negotiation, profile.id)
    : lot.sellerTradingId;
  return (
    <Screen header={<Header title={title} subtitle={`${formatLotTitle(t, lot)} · ${tradingId}`} />}>
      <OfferForm
        lot={lot}
        initialLot={params.seenLot}
        negotiation={negotiation}
        onSent={(negotiationId) => navigation.popTo('Thread', { negotiationId })}
      />
    </Screen>
  );
}
