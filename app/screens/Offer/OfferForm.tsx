import { zodResolver } from '@hookform/resolvers/zod';
import {
  createDefaultTerms,
  createOfferFormSchema,
  createOfferValues,
} from '@ruisetu/domain/forms/offerForm';
import type { Lot } from '@ruisetu/domain/lot';
import { getSide, type Negotiation } from '@ruisetu/domain/negotiation';
import { createTerms, type OfferInput } from '@ruisetu/domain/schemas/offer';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { BrokerageFields } from '../../components/BrokerageFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { OfferReview } from '../../components/OfferReview';
import { Card, ScreenBody } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { DeliveryFields } from './DeliveryFields';
import { LotChanges } from './LotChanges';
import { PriceField } from './PriceField';
import { QuantityField } from './QuantityField';
import { ValueFooter } from './ValueFooter';

interface OfferFormProps {
  lot: Lot;
  /** The lot as the previous screen showed it. */
  initialLot: Lot;
  /** Null for a first offer. */
  negotiation: Negotiation | null;
  onSent: (negotiationId: string) => void;
}

export function OfferForm({ lot, initialLot, negotiation, onSent }: OfferFormProps): ReactElement {
  const now = useNow();
  const profile = useProfile();
  const submitOffer = useMutation('submitOffer');
  const respondOffer = useMutation('respondOffer');
  // The offer names what the user has seen, never what a listener has delivered since.
  const [seenLot, setSeenLot] = useState(initialLot);
  const [seenNegotiation] = useState(negotiation);
  const [reviewedOffer, setReviewedOffer] = useState<OfferInput | null>(null);

  const side = seenNegotiation ? getSide(seenNegotiation, profile.id) : 'buyer';
  const standingTerms = seenNegotiation?.offer.terms ?? null;
  const initialTerms = standingTerms ?? createDefaultTerms(lot, now);
  const storedCommission = initialTerms.commissions[side];
  const form = useForm({
    resolver: zodResolver(createOfferFormSchema(lot, storedCommission, now)),
    defaultValues: createOfferValues(initialTerms, lot, side),
    mode: 'onTouched',
  });

  async function sendOffer(offer: OfferInput): Promise<void> {
    if (seenNegotiation) {
      const { id: negotiationId, offer: standingOffer } = seenNegotiation;
      await respondOffer({
        negotiationId,
        offerId: standingOffer.id,
        response: { move: 'counter', offer },
      });
      onSent(negotiationId);
    } else {
      onSent(
        (await submitOffer({ lotId: lot.id, lotRevision: seenLot.revision, offer })).negotiationId,
      );
    }
  }

  function acknowledgeLotChanges(): void {
    // Figures typed for another unit or product would silently mean something else.
    if (lot.unit !== seenLot.unit || lot.product !== seenLot.product)
      form.reset(createOfferValues(initialTerms, lot, side));
    setReviewedOffer(null);
    setSeenLot(lot);
  }

  const isLotStale = !seenNegotiation && lot.revision !== seenLot.revision;
  return (
    <FormProvider {...form}>
      <ScreenBody>
        <Card>
          <PriceField lot={lot} standingPrice={standingTerms?.price} />
          <QuantityField lot={lot} standingQuantity={standingTerms?.quantity} />
        </Card>
        <DeliveryFields lot={lot} isCounter={standingTerms !== null} />
        <BrokerageFields hasStoredClient={storedCommission !== null} />
      </ScreenBody>
      <ValueFooter lot={lot} onReview={form.handleSubmit((offer) => setReviewedOffer(offer))} />
      {isLotStale && (
        <LotChanges seenLot={seenLot} currentLot={lot} onAcknowledge={acknowledgeLotChanges} />
      )}
      {reviewedOffer && !isLotStale && (
        <OfferReview
          purpose="send"
          lot={lot}
          offer={{
            terms: createTerms(reviewedOffer, side, initialTerms.commissions),
            previousTerms: standingTerms,
            note: reviewedOffer.note,
          }}
          onConfirm={() => sendOffer(reviewedOffer)}
          onClose={() => setReviewedOffer(null)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormProvider>
  );
}
