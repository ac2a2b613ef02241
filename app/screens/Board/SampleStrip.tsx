import { useNavigation } from '@react-navigation/native';
import type { Lot } from '@ruisetu/domain/lot';
import { formatLotHeading, formatVariety } from '@ruisetu/domain/text/lots';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Poster } from '../../components/Poster';
import { Text, Touchable } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

const MAX_TILE_COUNT = 8;
const TILE_HEIGHT = 88;

/** The first verified samples among the board's own lots. It runs no query. */
export function SampleStrip({ lots }: { lots: Lot[] }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const verifiedLots = lots
    .filter((lot) => lot.sampleStatus === 'verified')
    .slice(0, MAX_TILE_COUNT);
  // The strip keeps its height, and its tiles render after the cards have been drawn.
  const areTilesShown = useDeferredValue(true, false);
  if (verifiedLots.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {areTilesShown &&
        verifiedLots.map((lot) => (
          <Touchable
            key={lot.id}
            aria-label={t('board.watchSample', { lot: formatLotHeading(t, lot) })}
            onPress={() => navigate('LotDetail', { lotId: lot.id, autoPlay: true })}
            style={styles.tile}
          >
            <Poster sample={lot} width="100%" height={TILE_HEIGHT} />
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
  content: {
    height: TILE_HEIGHT + spacing.gutter,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.gutter,
  },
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
