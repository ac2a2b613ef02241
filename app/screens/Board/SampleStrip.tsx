import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import { formatLotHeading, formatVariety } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Poster } from '../../components/Poster';
import { Text, Touchable } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

const MAX_TILE_COUNT = 8;

/** The first verified samples among the board's own lots. It runs no query. */
export function SampleStrip({ lots }: { lots: Lot[] }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const verifiedLots = lots
    .filter((lot) => lot.sampleStatus === 'verified')
    .slice(0, MAX_TILE_COUNT);
  if (verifiedLots.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {verifiedLots.map((lot) => (
        <Touchable
          key={lot.id}
          aria-label={t('board.watchSample', { lot: formatLotHeading(t, lot) })}
          onPress={() => navigate('LotDetail', { lotId: lot.id, autoPlay: true })}
          style={styles.tile}
        >
          <Poster sample={lot} width="100%" height={88} />
          <Text
            variant="caption"
            color="onDark"
            align="center"
            numberOfLines={1}
            style={styles.label}
          >
            {formatVariety(t, lot.variety)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.gutter },
  tile: { width: 80, overflow: 'hidden', borderRadius: radii.control },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 2,
    backgroundColor: colors.overlay,
  },
});
