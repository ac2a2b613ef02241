import { formatDuration } from '@ruisetu/domain/text/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFallback } from '../../components/DocumentFallback';
import { Header, Screen } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes';
import { SampleReview } from './SampleReview';
import { useSampleQueue } from './useSampleQueue';

export function SampleReviewScreen({
  navigation,
  route,
}: ScreenProps<'SampleReview'>): ReactElement {
  const { t } = useTranslation();
  const { lotId } = route.params;
  const now = useNow();
  const { items: queue = [] } = useSampleQueue();
  const document = useLiveDocument('lots', lotId);
  const lot = document.data;
  const title = t('admin.samples.reviewTitle');
  if (!lot)
    return (
      <DocumentFallback
        title={title}
        document={document}
        missingMessage={t('errors.lotNotFound')}
      />
    );

  function openNextSample(): void {
    const nextLot = queue.find(({ id }) => id !== lotId);
    if (nextLot) navigation.setParams({ lotId: nextLot.id });
    else navigation.goBack();
  }

  const position = queue.findIndex(({ id }) => id === lotId) + 1;
  const subtitle = [
    t('admin.samples.position', { position, total: queue.length }),
    t('admin.samples.waiting', {
      duration: formatDuration(t, now - (lot.sampleSubmittedAt ?? now)),
    }),
  ].join(' · ');

  return (
    <Screen header={<Header title={title} subtitle={position > 0 ? subtitle : lot.code} />}>
      <SampleReview key={lotId} liveLot={lot} onReviewed={openNextSample} />
    </Screen>
  );
}
