import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import type { Negotiation } from '@ruisetu/domain/negotiation';
import { formatLotHeading, formatPrice, formatQuantity } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Poster } from '../../components/Poster';
import { Column, Icon, Text, Touchable } from '../../components/ui';
import { colors, spacing } from '../../theme';

const NO_SAMPLE = { videoKey: null, posterKey: null };

/** `lot` is the live lot: undefined while loading, and null once deleted. */
export function PinnedLot({
  negotiation,
  lot,
}: {
  negotiation: Negotiation;
  lot: Lot | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const details = lot ?? negotiation.lot;

  const facts = [t('thread.asking', { price: formatPrice(t, details.askingPrice, details.unit) })];
  if (lot === null) facts.push(t('thread.lotDeleted'));
  else if (lot?.status === 'open')
    facts.push(t('lot.remaining', { quantity: formatQuantity(t, lot.remaining, lot.unit) }));
  else if (lot) facts.push(t(`statuses.${lot.status}`));

  return (
    <Touchable
      testID="pinned-lot"
      onPress={() => navigate('LotDetail', { lotId: negotiation.lotId })}
      style={styles.bar}
    >
      <Poster sample={lot ?? NO_SAMPLE} width={40} height={40} />
      <Column fill>
        <Text variant="strong" numberOfLines={1}>
          {formatLotHeading(t, details)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </Text>
      </Column>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
});
