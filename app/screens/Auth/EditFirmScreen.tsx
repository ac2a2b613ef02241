import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Header, PendingState, Screen, ScreenBody } from '../../components/ui';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';
import { FirmForm } from './FirmForm';

export function EditFirmScreen({ navigation }: ScreenProps<'EditFirm'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: identity, error, reload } = useCallableQuery('getOwnFirm', {});
  return (
    <Screen header={<Header title={t('firm.details')} />}>
      {identity ? (
        <ScreenBody>
          <Card gap="md">
            <FirmForm
              stored={{ ...profile, ...identity }}
              onSaved={() =>
                navigation.popTo(profile.status === 'approved' ? 'Settings' : 'Pending')
              }
            />
          </Card>
        </ScreenBody>
      ) : (
        <PendingState hasError={error !== null} onRetry={reload} />
      )}
    </Screen>
  );
}
