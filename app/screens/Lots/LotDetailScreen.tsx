import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFallback } from '../../components/DocumentFallback';
import { LotPlayer } from '../../components/player/LotPlayer';
import { StateChip } from '../../components/StatusChips';
import { Header, Screen, ScreenBody } from '../../components/ui';
import { useLot } from '../../hooks/useLot';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';
import { BuyerActions } from './BuyerActions';
import { LiveOffers } from './LiveOffers';
import { LotPriceCard } from './LotPriceCard';
import { OwnerActions } from './OwnerActions';
import { OwnSampleStatus } from './OwnSampleStatus';
import { QualitySheet } from './QualitySheet';
import { SampleBadge } from './SampleBadge';

export function LotDetailScreen({ route: { params } }: ScreenProps<'LotDetail'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const document = useLot(params.lotId);
  const lot = document.data;
  if (!lot)
    return (
      <DocumentFallback
        title={t('deal.lot')}
        document={document}
        missingMessage={t('errors.lotNotFound')}
      />
    );

  const isOwner = lot.sellerId === profile.id;
  return (
    <Screen
      header={
        <Header title={t('lot.title', { code: lot.code })}>
          {(isOwner || lot.status !== 'open') && <StateChip status={lot.status} />}
        </Header>
      }
    >
      <ScreenBody>
        <LotPlayer lot={lot} autoPlay={params.autoPlay} badge={<SampleBadge lot={lot} />} />
        {isOwner && <OwnSampleStatus lot={lot} />}
        <LotPriceCard lot={lot} />
        {isOwner && <LiveOffers lot={lot} />}
        <QualitySheet lot={lot} />
      </ScreenBody>
      {isOwner ? <OwnerActions lot={lot} /> : <BuyerActions lot={lot} />}
    </Screen>
  );
}
