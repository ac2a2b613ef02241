import type { Lot } from '@ruisetu/domain/lot';
import {
  formatLotHeading,
  formatPrice,
  formatQualitySource,
  formatQualitySummary,
  formatQuantity,
} from '@ruisetu/domain/text/lots';
import { formatCommission, type TermRow } from '@ruisetu/domain/text/terms';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DetailRow, Dialog } from '../../components/ui';

interface LotChangesProps {
  seenLot: Lot;
  currentLot: Lot;
  onAcknowledge: () => void;
}

function listLotRows(t: TFunction, lot: Lot): TermRow[] {
  return [
    { label: t('deal.lot'), value: `${formatLotHeading(t, lot)} · ${lot.cropYear}` },
    { label: t('terms.labels.price'), value: formatPrice(t, lot.askingPrice, lot.unit) },
    { label: t('terms.labels.quantity'), value: formatQuantity(t, lot.quantity, lot.unit) },
    { label: t('deal.quality'), value: formatQualitySummary(t, lot) },
    { label: t('quality.source'), value: formatQualitySource(t, lot) },
    {
      label: t('terms.labels.sellerCommission'),
      value: formatCommission(t, lot.sellerCommission) ?? t('terms.none'),
    },
  ];
}

/** Shows what changed on a lot while the buyer was composing a first offer. */
export function LotChanges({ seenLot, currentLot, onAcknowledge }: LotChangesProps): ReactElement {
  const { t } = useTranslation();
  const seenRows = listLotRows(t, seenLot);
  const changedRows = listLotRows(t, currentLot)
    .map((row, index) => ({ ...row, previousValue: seenRows[index]?.value }))
    .filter((row) => row.value !== row.previousValue);

  return (
    <Dialog
      title={t('offer.lotChanged')}
      message={t('errors.staleLot')}
      closeLabel={t('offer.checkOffer')}
      onClose={onAcknowledge}
    >
      {changedRows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      {seenLot.videoKey !== currentLot.videoKey && (
        <Banner tone="warning" message={t('offer.videoChanged')} />
      )}
    </Dialog>
  );
}
