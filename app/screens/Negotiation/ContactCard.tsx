import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IdentityRows } from '../../components/IdentityRows';
import {
  Button,
  Card,
  Column,
  DetailRow,
  ErrorBanner,
  PendingState,
  Text,
} from '../../components/ui';
import { useCallableQuery } from '../../hooks/useCallableQuery';
import { useTask } from '../../hooks/useTask';
import { colors, spacing } from '../../theme';

export function ContactCard({
  negotiationId,
  tradingId,
}: {
  negotiationId: string;
  tradingId: string;
}): ReactElement {
  const { t } = useTranslation();
  const callTask = useTask();
  const { data, error, reload } = useCallableQuery('getContact', { negotiationId });
  const contact = data?.contact;

  return (
    <Card testID="contact-card" gap="sm" style={styles.card}>
      <Column style={styles.heading}>
        <Text variant="caption" color="textSecondary">
          {t('deal.contact')}
        </Text>
        {contact && (
          <Text variant="heading" selectable>
            {contact.firmName}
          </Text>
        )}
        {contact === null && <Text>{t('deal.contactDeleted', { tradingId })}</Text>}
      </Column>
      {contact === undefined && <PendingState hasError={error !== null} onRetry={reload} />}
      {contact && (
        <>
          <IdentityRows identity={contact}>
            {contact.clientName !== null && (
              <DetailRow label={t('deal.actingFor')} value={contact.clientName} />
            )}
          </IdentityRows>
          <ErrorBanner error={callTask.error} />
          <Button
            icon="call"
            label={t('deal.call')}
            onPress={() => callTask.run(() => openURL(`tel:${contact.phone}`))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, backgroundColor: colors.primaryTint },
  heading: { paddingHorizontal: spacing.xs },
});
