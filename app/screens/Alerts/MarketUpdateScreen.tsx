import { formatDateTime } from '@ruisetu/domain/text/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentFallback } from '../../components/DocumentFallback';
import { Card, Header, Screen, ScreenBody, Text } from '../../components/ui';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import type { ScreenProps } from '../../routes';

export function MarketUpdateScreen({ route }: ScreenProps<'MarketUpdate'>): ReactElement {
  const { t } = useTranslation();
  const document = useLiveDocument('marketUpdates', route.params.updateId);
  const update = document.data;
  const title = t('notifications.marketUpdate.title');
  if (!update)
    return (
      <DocumentFallback
        title={title}
        document={document}
        missingMessage={t('alerts.updateMissing')}
      />
    );

  return (
    <Screen header={<Header title={title} subtitle={formatDateTime(t, update.createdAt)} />}>
      <ScreenBody>
        <Card>
          <Text variant="title" role="heading">
            {update.title}
          </Text>
          <Text isUserText selectable>
            {update.body}
          </Text>
        </Card>
      </ScreenBody>
    </Screen>
  );
}
