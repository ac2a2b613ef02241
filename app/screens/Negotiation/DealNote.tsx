import type { Deal, Negotiation } from '@ruisetu/domain/negotiation';
import { formatDealNote, listDealRows } from '@ruisetu/domain/text/dealNote';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfferTermsView } from '../../components/OfferTermsView';
import { Banner, Button, Card, Column, ErrorBanner, Icon, Row, Text } from '../../components/ui';
import { useTask } from '../../hooks/useTask';
import { shareText } from '../../services/shareText';
import { colors, spacing } from '../../theme';

export function DealNote({
  negotiation,
  deal,
}: {
  negotiation: Negotiation;
  deal: Deal;
}): ReactElement {
  const { t } = useTranslation();
  const task = useTask();
  const [wasCopied, setWasCopied] = useState(false);

  async function shareNote(): Promise<void> {
    setWasCopied((await shareText(formatDealNote(t, negotiation, deal))) === 'copied');
  }

  return (
    <Card testID="deal-note" gap="xs" style={styles.card}>
      <Row gap="xs">
        <Icon name="checkmark-circle" color={colors.primary} />
        <Column fill>
          <Text variant="heading" role="heading">
            {t('deal.title', { code: deal.code })}
          </Text>
        </Column>
        <Button
          variant="link"
          icon="share-social-outline"
          label={t('deal.share')}
          onPress={() => task.run(shareNote)}
        />
      </Row>
      {wasCopied && <Banner tone="success" message={t('deal.copied')} />}
      <ErrorBanner error={task.error} />
      <OfferTermsView
        lot={negotiation.lot}
        offer={{ ...negotiation.offer, previousTerms: null }}
        rows={listDealRows(t, negotiation, deal)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, paddingTop: spacing.xs },
});
