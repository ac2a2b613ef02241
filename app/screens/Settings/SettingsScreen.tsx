import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountActions } from '../../components/AccountActions';
import { FirmDetails } from '../../components/FirmDetails';
import { LanguageChoice } from '../../components/LanguageChoice';
import { StateChip } from '../../components/StatusChips';
import {
  Button,
  Card,
  Column,
  Header,
  PendingState,
  Row,
  Screen,
  ScreenBody,
  Text,
} from '../../components/ui';
import { WhatsAppOptIn } from '../../components/WhatsAppOptIn';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: identity, error, reload } = useCallableQuery('getOwnFirm', {});
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScreenBody>
        <Card gap="xs">
          <Row align="flex-start">
            <Column fill>
              <Text variant="label">{t('settings.tradingId')}</Text>
              <Text variant="priceLarge" color="primaryDark" selectable>
                {profile.tradingId}
              </Text>
            </Column>
            <StateChip status={profile.status} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {t('settings.tradingIdHint')}
          </Text>
        </Card>
        <Card>
          <LanguageChoice />
          <WhatsAppOptIn />
        </Card>
        <Card>
          {identity ? (
            <>
              <FirmDetails profile={profile} identity={identity} />
              <Button
                variant="outline"
                label={t('settings.editFirm')}
                onPress={() => navigation.navigate('EditFirm')}
              />
            </>
          ) : (
            <PendingState hasError={error !== null} onRetry={reload} />
          )}
        </Card>
        <AccountActions />
      </ScreenBody>
    </Screen>
  );
}
