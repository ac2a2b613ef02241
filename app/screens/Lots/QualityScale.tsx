import {
  findQualityBand,
  QUALITY_PARAMETERS,
  type QualityKey,
  type QualitySubject,
} from '@ruisetu/domain/quality';
import { formatQualityValue } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { colors, radii } from '../../theme';

const MARKER_SIZE = 12;
const TRACK_HEIGHT = 6;

/** Draws a declared value on its accepted range, with the usual range shaded. */
export function QualityScale({
  lot,
  qualityKey,
}: {
  lot: QualitySubject;
  qualityKey: QualityKey;
}): ReactElement | null {
  const { t } = useTranslation();
  const value = lot[qualityKey];
  if (value === null) return null;

  const { accepted, usual } = QUALITY_PARAMETERS[qualityKey];
  const usualRange = usual[lot.product];
  const band = findQualityBand(qualityKey, lot);
  const getPercent = (point: number): number =>
    ((point - accepted.min) / (accepted.max - accepted.min)) * 100;

  return (
    <Column gap="sm">
      <Row align="baseline">
        <Text style={styles.fixed}>{t(`quality.names.${qualityKey}`)}</Text>
        <Column fill>
          {band && (
            <Text variant="caption" color="textSecondary" align="right">
              {t(`quality.bands.${band}`)}
            </Text>
          )}
        </Column>
        <Text variant="strong" style={styles.fixed}>
          {formatQualityValue(t, qualityKey, value)}
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        {usualRange && (
          <View
            style={[
              styles.usualRange,
              {
                left: `${getPercent(usualRange.min)}%`,
                right: `${100 - getPercent(usualRange.max)}%`,
              },
            ]}
          />
        )}
        <View style={[styles.marker, { left: `${getPercent(value)}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fixed: { flexShrink: 0 },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.muted },
  usualRange: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
