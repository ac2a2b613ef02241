import { getSampleMedia, type SampleState } from '@ruisetu/domain/sample';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaUrl } from '../../services/media/getMediaUrl';
import { colors, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';
import { SamplePlayer } from './SamplePlayer';

interface LotPlayerProps {
  lot: SampleState;
  autoPlay?: boolean;
  /** Drawn over the top left corner. */
  badge?: ReactNode;
}

/** A lot's video, edge to edge at the top of a `ScreenBody`. */
export function LotPlayer({ lot, autoPlay, badge }: LotPlayerProps): ReactElement {
  const { t } = useTranslation();
  const media = getSampleMedia(lot);
  const videoUri = getMediaUrl(lot.videoKey);
  return (
    <View style={styles.container}>
      {media && videoUri !== null ? (
        <SamplePlayer
          key={videoUri}
          videoUri={videoUri}
          posterUri={getMediaUrl(media.posterKey)}
          seconds={media.videoSeconds}
          autoPlay={autoPlay}
        />
      ) : (
        <Row style={styles.empty}>
          <Icon name="videocam-off-outline" size={24} color={colors.textSecondary} />
          <Text color="textSecondary">{t(media ? 'sample.unavailable' : 'sample.none')}</Text>
        </Row>
      )}
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
  empty: {
    minHeight: 120,
    justifyContent: 'center',
    padding: spacing.md,
    paddingTop: spacing.xl,
    backgroundColor: colors.muted,
  },
  badge: { position: 'absolute', top: 0, left: spacing.gutter, maxWidth: '90%' },
});
