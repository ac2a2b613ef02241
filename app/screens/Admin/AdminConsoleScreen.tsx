import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, LinkCard, Screen, ScreenBody, StatusChip } from '../../components/ui';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import type { ScreenProps } from '../../routes';
import { useSampleQueue } from './useSampleQueue';

function CountChip({
  count,
  hasMore,
}: {
  count: number | undefined;
  hasMore?: boolean;
}): ReactElement | null {
  if (count === undefined) return null;
  return (
    <StatusChip tone={count > 0 ? 'warning' : 'neutral'} label={`${count}${hasMore ? '+' : ''}`} />
  );
}

export function AdminConsoleScreen({
  navigation: { navigate },
}: ScreenProps<'AdminConsole'>): ReactElement {
  const { t } = useTranslation();
  const pendingUsers = useCallableQuery('listPendingUsers', {});
  const samples = useSampleQueue();
  return (
    <Screen header={<Header title={t('admin.title')} />}>
      <ScreenBody>
        <LinkCard
          icon="people-outline"
          title={t('admin.users.title')}
          description={t('admin.users.description')}
          onPress={() => navigate('PendingUsers')}
        >
          <CountChip count={pendingUsers.data?.totalCount} />
        </LinkCard>
        <LinkCard
          icon="videocam-outline"
          title={t('admin.samples.title')}
          description={t('admin.samples.description')}
          onPress={() => navigate('SampleQueue')}
        >
          <CountChip count={samples.items?.length} hasMore={samples.hasMore} />
        </LinkCard>
        <LinkCard
          icon="megaphone-outline"
          title={t('admin.update.title')}
          description={t('admin.update.description')}
          onPress={() => navigate('MarketUpdateComposer')}
        />
        <LinkCard
          icon="search-outline"
          title={t('admin.search.title')}
          description={t('admin.search.description')}
          onPress={() => navigate('UserSearch')}
        />
      </ScreenBody>
    </Screen>
  );
}
