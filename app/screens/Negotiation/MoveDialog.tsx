import type { Move } from '@ruisetu/domain/moves';
import type { Negotiation } from '@ruisetu/domain/negotiation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferReview } from '../../components/OfferReview';
import { Dialog } from '../../components/ui';
import { useMutation } from '../../hooks/useMutation';

export interface PendingMove {
  move: Exclude<Move, 'counter'>;
  /** As it was when the user tapped, so that the move answers the offer that the user saw. */
  negotiation: Negotiation;
}

export function MoveDialog({
  move,
  negotiation,
  onClose,
}: PendingMove & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const acceptOffer = useMutation('acceptOffer');
  const respondOffer = useMutation('respondOffer');
  const { lot, offer } = negotiation;
  const target = { negotiationId: negotiation.id, offerId: offer.id };

  if (move === 'accept') {
    return (
      <OfferReview
        purpose="accept"
        lot={lot}
        offer={offer}
        onConfirm={() => acceptOffer(target).then(onClose)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t(`thread.confirm.${move}`)}
      message={t('thread.confirm.message')}
      onClose={onClose}
      action={{
        label: t(`thread.moves.${move}`),
        isDestructive: true,
        run: () => respondOffer({ ...target, response: { move } }).then(onClose),
      }}
    />
  );
}
