import type { SampleState } from '@ruisetu/domain/sample';
import type { ReactElement } from 'react';
import { type DimensionValue, Image, StyleSheet, View } from 'react-native';

import { getMediaUrl } from '../services/media/getMediaUrl';
import { colors, radii } from '../theme';
import { Icon } from './ui';

interface PosterProps {
  sample: Pick<SampleState, 'videoKey' | 'posterKey'>;
  width: DimensionValue;
  height: number;
}

export function PlayBadge({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.centered, styles.playBadge, { width: size, height: size }]}>
      <Icon name="play" size={size / 2} color={colors.onDark} />
    </View>
  );
}

/** A lot's thumbnail. It loads the poster image and never the video. */
export function Poster({ sample, width, height }: PosterProps): ReactElement {
  const uri = getMediaUrl(sample.posterKey);
  return (
    <View aria-hidden style={[styles.centered, styles.frame, { width, height }]}>
      {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      {sample.videoKey === null ? (
        <Icon name="videocam-off-outline" size={height / 3} color={colors.textSecondary} />
      ) : (
        <PlayBadge size={Math.min(28, height / 2)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.muted },
  playBadge: { paddingLeft: 2, borderRadius: radii.pill, backgroundColor: colors.overlay },
});
