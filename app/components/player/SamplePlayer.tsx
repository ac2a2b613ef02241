import { formatPlaybackTime } from '@ruisetu/domain/text/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { PlayBadge } from '../Poster';
import { Text, Touchable } from '../ui';
import { ActivePlayer } from './ActivePlayer';

interface SamplePlayerProps {
  videoUri: string;
  posterUri: string | null;
  seconds: number;
  autoPlay?: boolean;
}

/** Shows the poster, and loads the video only once the user asks for it. */
export function SamplePlayer({
  videoUri,
  posterUri,
  seconds,
  autoPlay = false,
}: SamplePlayerProps): ReactElement {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(autoPlay ? 1 : 0);
  const startAttempt = (): void => setAttemptCount(attemptCount + 1);

  return (
    <View style={[styles.frame, attemptCount > 0 && styles.playingFrame]}>
      {attemptCount > 0 ? (
        <ActivePlayer key={attemptCount} uri={videoUri} seconds={seconds} onRetry={startAttempt} />
      ) : (
        <Touchable
          aria-label={`${t('player.play')}, ${formatPlaybackTime(seconds)}`}
          onPress={startAttempt}
          style={styles.poster}
        >
          {posterUri !== null && (
            <Image source={{ uri: posterUri }} style={StyleSheet.absoluteFill} />
          )}
          <PlayBadge size={56} />
          <Text variant="chip" color="onDark" style={styles.duration}>
            {formatPlaybackTime(seconds)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.player },
  // Taller than the poster, because most sellers film upright.
  playingFrame: { aspectRatio: 1 },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  duration: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.player,
  },
});
