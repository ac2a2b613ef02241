import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorBanner,
  Header,
  IconButton,
  PendingState,
  Screen,
  ScreenBody,
} from '../../components/ui';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { PendingUserCard } from './PendingUserCard';

export function PendingUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useCallableQuery('listPendingUsers', {});
  return (
    <Screen
      header={
        <Header
          title={t('admin.users.title')}
          subtitle={data && t('admin.users.waiting', { total: data.totalCount })}
        >
          <IconButton icon="refresh" label={t('pending.refresh')} onPress={reload} />
        </Header>
      }
    >
      {data ? (
        <ScreenBody>
          <ErrorBanner error={error} />
          {data.users.length === 0 && (
            <EmptyState icon="people-outline" title={t('admin.users.empty')} />
          )}
          {data.users.map((user) => (
            <PendingUserCard
              key={`${user.profile.id}:${user.profile.revision}`}
              user={user}
              onReload={reload}
            />
          ))}
        </ScreenBody>
      ) : (
        <PendingState hasError={error !== null} onRetry={reload} />
      )}
    </Screen>
  );
}
