import { formatDuration } from '@ruisetu/domain/text/dates';
import { formatLotHeading } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveList } from '../../components/LiveList';
import { Header, LinkCard, Screen } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes';
import { useSampleQueue } from './useSampleQueue';

export function SampleQueueScreen({ navigation }: ScreenProps<'SampleQueue'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const queue = useSampleQueue();
  return (
    <Screen header={<Header title={t('admin.samples.title')} />}>
      <LiveList
        query={queue}
        emptyState={{ icon: 'videocam-outline', title: t('admin.samples.empty') }}
        renderItem={(lot) => {
          const waiting = t('admin.samples.waiting', {
            duration: formatDuration(t, now - (lot.sampleSubmittedAt ?? now)),
          });
          return (
            <LinkCard
              icon="videocam-outline"
              title={formatLotHeading(t, lot)}
              description={`${lot.code} · ${lot.sellerTradingId} · ${waiting}`}
              onPress={() => navigation.navigate('SampleReview', { lotId: lot.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
