import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile } from '@ruisetu/domain/profile';
import { userSearchSchema } from '@ruisetu/domain/schemas/account';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../../components/FormFields';
import { Button, Card, ErrorBanner, Header, Screen, ScreenBody } from '../../components/ui';
import { useTask } from '../../hooks/useTask';
import { call } from '../../services/call';
import { UserCard } from './UserCard';

export function UserSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const [user, setUser] = useState<Profile | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(userSearchSchema),
    defaultValues: { tradingId: '' },
  });

  const submitSearch = handleSubmit((input) =>
    task.run(async () => {
      setUser(null);
      setUser(await call('findUser', input));
    }),
  );

  return (
    <Screen header={<Header title={t('admin.search.title')} />}>
      <ScreenBody>
        <Card>
          <FormText
            control={control}
            name="tradingId"
            label={t('settings.tradingId')}
            placeholder="TR-48213"
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => void submitSearch()}
          />
          <ErrorBanner error={task.error} />
          <Button
            icon="search-outline"
            label={t('picker.search')}
            isPending={task.isPending}
            onPress={submitSearch}
          />
        </Card>
        {user && <UserCard user={user} onChange={setUser} />}
      </ScreenBody>
    </Screen>
  );
}
