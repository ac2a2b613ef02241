import type { LotDetails } from '@ruisetu/domain/lot';
import type { Offer } from '@ruisetu/domain/offer';
import { formatLotHeading } from '@ruisetu/domain/text/lots';
import { formatPriceWarning } from '@ruisetu/domain/text/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferTermsView } from './OfferTermsView';
import { Banner, Dialog, Text } from './ui';

interface OfferReviewProps {
  purpose: 'send' | 'accept';
  lot: LotDetails;
  offer: Pick<Offer, 'terms' | 'previousTerms' | 'note'>;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** The last look at the full terms and the value, before sending or accepting. */
export function OfferReview({
  purpose,
  lot,
  offer,
  onConfirm,
  onClose,
}: OfferReviewProps): ReactElement {
  const { t } = useTranslation();
  const priceWarning = formatPriceWarning(t, lot.product, offer.terms.price, lot.unit);
  return (
    <Dialog
      title={t(`offer.review.${purpose}.title`)}
      message={formatLotHeading(t, lot)}
      onClose={onClose}
      action={{ label: t(`offer.review.${purpose}.confirm`), run: onConfirm }}
    >
      {priceWarning !== undefined && <Banner tone="warning" message={priceWarning} />}
      <OfferTermsView lot={lot} offer={offer} />
      <Text variant="caption" color="textSecondary">
        {t(`offer.review.${purpose}.consequence`)}
      </Text>
    </Dialog>
  );
}
